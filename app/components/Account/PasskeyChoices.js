import { canUsePasskeys } from '../../device/passkeys';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

/** A button for each of `purposes` ('create', 'sign-in'), on a device that has passkeys. */
export function PasskeyChoices({ purposes, passkey }) {
  if (!canUsePasskeys()) return null;
  return (
    <View className="gap-2">
      <View className="mb-1 flex-row items-center gap-3">
        <View className="h-px flex-1 bg-line" />
        <Text variant="label" tone="quiet">
          {t('account.or')}
        </Text>
        <View className="h-px flex-1 bg-line" />
      </View>
      {passkey.isError && <Notice tone="danger" icon="alert-circle" text={passkey.error.message} />}
      {purposes.map((purpose, index) => (
        <Button
          key={purpose}
          {...(index === 0 ? { kind: 'outline', icon: 'key' } : { kind: 'plain', small: true })}
          title={t(`account.passkey.${purpose}`)}
          busy={passkey.isPending && passkey.variables === purpose}
          disabled={passkey.isPending}
          onPress={() => passkey.mutate(purpose)}
        />
      ))}
    </View>
  );
}
