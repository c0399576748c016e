import { useNavigation } from '@react-navigation/native';
import { ScenePage } from '../components/Account/ScenePage';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { Text } from '../components/ui/Text';
import { View } from '../components/ui/View';
import { continueAsGuest, useSession } from '../store/session';
import { t } from '../utils/i18n';

export function WelcomeScreen() {
  const navigation = useNavigation();
  const expired = useSession((session) => session.expired);
  const signIn = () => navigation.navigate('SignIn', { mode: 'returning' });
  const create = () => navigation.navigate('SignIn', { mode: 'new' });
  const returning = { title: t('account.signIn'), onPress: signIn };
  const joining = { title: t('account.create'), onPress: create };
  return (
    <ScenePage>
      <View className="gap-1">
        <Text variant="label" tone="accent-ink">
          {t('common.appName')}
        </Text>
        <Text role="heading" variant="display">
          {t('account.welcome.title')}
        </Text>
        <Text tone="quiet">{t('account.welcome.text')}</Text>
      </View>
      {expired && <Notice tone="warn" icon="lock" text={t('account.welcome.expired')} />}
      <View className="gap-2">
        <Button {...(expired ? returning : joining)} />
        <Button kind="outline" title={t('account.welcome.guest')} onPress={continueAsGuest} />
        <Button kind="plain" small {...(expired ? joining : returning)} />
      </View>
    </ScenePage>
  );
}
