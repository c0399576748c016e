import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { CODE_LENGTH, CODE_MINUTES } from '../../../core/accounts/schemas';
import { useCountdown } from '../../hooks/useCountdown';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { CodeBoxes } from './CodeBoxes';

const RESEND_AFTER_MS = 30_000;

/** Takes the mailed code, and checks it as soon as its last digit is in. */
export function CodeStep({ sent: { email, printed, at }, onCode, onResend, onBack }) {
  const [code, setCode] = useState('');
  const wait = useCountdown(at + RESEND_AFTER_MS);
  const resend = useMutation({ mutationFn: () => onResend({ email }) });
  const check = useMutation({
    mutationFn: (digits) => onCode({ email, code: digits }),
    onMutate: resend.reset,
    // After a lost connection the code may still be good, so it stays for another try.
    onError: (error) => error.status === 400 && setCode(''),
  });

  function type(digits) {
    if (check.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) check.mutate(digits);
    else check.reset();
  }

  return (
    <>
      <Text tone="quiet">
        {t('account.code.sentTo')} <Text variant="strong">{email}</Text>
      </Text>
      <CodeBoxes
        value={code}
        onChange={type}
        error={(resend.error ?? check.error)?.message}
        hint={t(printed ? 'account.code.printed' : 'account.code.hint', { minutes: CODE_MINUTES })}
      />
      <View className="gap-2">
        {code.length === CODE_LENGTH && (
          <Button
            title={t(check.isError ? 'common.retry' : 'account.code.checking')}
            busy={!check.isError}
            onPress={() => check.mutate(code)}
          />
        )}
        <Button
          kind="outline"
          title={t(wait > 0 ? 'account.code.resendIn' : 'account.code.resend', { seconds: wait })}
          disabled={wait > 0}
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button kind="plain" small title={t('account.code.changeAddress')} onPress={onBack} />
      </View>
    </>
  );
}
