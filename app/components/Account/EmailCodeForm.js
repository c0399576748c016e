import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { codeSentSchema, emailSchema } from '../../../core/accounts/schemas';
import { api } from '../../store/api';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { FormText } from '../ui/TextField';
import { CodeStep } from './CodeStep';

async function requestCode({ email }) {
  const { printed } = codeSentSchema.parse(await api.post('/auth/email-code', { email }));
  return { email, printed, at: Date.now() };
}

/** Proves an address: asks for it, mails a code, then awaits `onCode({ email, code })`. */
export function EmailCodeForm({ intro, onCode, children }) {
  const [sent, setSent] = useState(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: '' },
  });

  const mailCode = (typed) => requestCode(typed).then(setSent);
  const submit = handleSubmit((typed) =>
    mailCode(typed).catch(({ message }) => setError('email', { message }))
  );

  if (sent) {
    return (
      <CodeStep
        key={sent.at}
        sent={sent}
        onCode={onCode}
        onResend={mailCode}
        onBack={() => setSent(null)}
      />
    );
  }
  return (
    <>
      {intro}
      <FormText
        control={control}
        name="email"
        label={t('account.email.label')}
        placeholder={t('account.email.example')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={formState.isSubmitting ? undefined : submit}
      />
      <Button title={t('account.email.send')} busy={formState.isSubmitting} onPress={submit} />
      {children}
    </>
  );
}
