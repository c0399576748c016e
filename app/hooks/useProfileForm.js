import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { changesBetween, formValuesOf, profileFormSchema } from '../../core/profiles/form';
import { showToast } from '../components/ui/toasts';
import { imageFiles } from '../device/imageFiles';
import { api } from '../store/api';
import { setUser } from '../store/session';
import { t } from '../utils/i18n';
import { useLeaveGuard } from './useLeaveGuard';

const UPLOAD_TIMEOUT_MS = 60_000;

async function uploadAvatar(key) {
  const options = {
    params: { key },
    headers: { 'content-type': 'image/jpeg' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
  await api.post('/media', await imageFiles.read(key), options);
}

/** `onProblem` is called when a save stops, so that the screen can bring the fields into view. */
export function useProfileForm(user, onProblem) {
  const [opened] = useState(user);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: formValuesOf(opened),
    resolver: zodResolver(profileFormSchema),
    mode: 'onTouched',
  });
  const leave = useLeaveGuard(formState.isDirty);

  async function send(values) {
    const changes = changesBetween(opened, values);
    if (Object.keys(changes).length === 0) return leave();
    try {
      if (changes.avatarKey) await uploadAvatar(changes.avatarKey);
      setUser(await api.patch('/me', changes));
    } catch ({ code, message, body }) {
      const field = body?.field;
      setError(field ?? 'root.save', { type: code, message }, { shouldFocus: Boolean(field) });
      return onProblem();
    }
    showToast(t('profile.form.saved'));
    return leave();
  }

  return {
    control,
    save: handleSubmit(send, onProblem),
    isSaving: formState.isSubmitting,
    problem: formState.errors.root?.save,
  };
}
