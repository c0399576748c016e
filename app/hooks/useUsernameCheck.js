import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import {
  usernameCheckSchema,
  usernameSchema,
  usernameTakenMessage,
} from '../../core/profiles/schemas';
import { api } from '../store/api';
import { t } from '../utils/i18n';

const TYPING_PAUSE_MS = 300;

/** Says, as it is typed, whether a username can be had: `{ hint }` or `{ problem }`. */
export function useUsernameCheck(typed, current) {
  const { data: username } = usernameSchema.safeParse(typed);
  const [settled] = useDebounce(username, TYPING_PAUSE_MS);
  const isNew = Boolean(username) && username !== current;
  const { data, isError } = useQuery({
    queryKey: ['username', username],
    queryFn: async ({ signal }) =>
      usernameCheckSchema.parse(await api.get(`/usernames/${username}`, undefined, { signal })),
    enabled: isNew && settled === username,
    gcTime: 0,
    meta: { persist: false },
  });

  if (!isNew) return { hint: t('profile.form.usernameHint') };
  if (!data)
    return { hint: t(isError ? 'profile.form.usernameUnknown' : 'profile.form.usernameChecking') };
  return data.free
    ? { hint: t('profile.form.usernameFree', { username }) }
    : { problem: usernameTakenMessage(username) };
}
