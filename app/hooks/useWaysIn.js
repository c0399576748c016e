import { useMutation, useQuery } from '@tanstack/react-query';
import { passkeyListSchema } from '../../core/accounts/schemas';
import { createPasskey } from '../device/passkeys';
import { api } from '../store/api';
import { queryClient } from '../store/queryClient';
import { setUser } from '../store/session';

const queryKey = ['passkeys'];
const readList = (answer) => passkeyListSchema.parse(answer).passkeys;
const keepList = (answer) => queryClient.setQueryData(queryKey, readList(answer));

async function addPasskey() {
  const credential = await createPasskey(await api.post('/me/passkeys/options'));
  if (credential) keepList(await api.post('/me/passkeys', { credential }));
}

/** The account's passkeys, and the changes to its ways of signing in. */
export function useWaysIn() {
  const passkeys = useQuery({ queryKey, queryFn: () => api.get('/me/passkeys').then(readList) });
  const change = useMutation({ mutationFn: (step) => step() });
  return {
    passkeys,
    busy: change.isPending,
    error: change.error,
    addPasskey: () => change.mutate(addPasskey),
    removePasskey: (id) => change.mutate(() => api.delete(`/me/passkeys/${id}`).then(keepList)),
    removeEmail: () => change.mutate(() => api.delete('/me/email').then(setUser)),
    async saveEmail(typed) {
      setUser(await api.put('/me/email', typed));
      change.reset();
    },
  };
}
