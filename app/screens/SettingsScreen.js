import { DevicePreferences } from '../components/Account/DevicePreferences';
import { LegalLinks } from '../components/Account/LegalLinks';
import { SettingsGroup } from '../components/Account/SettingsGroup';
import { WaysIn } from '../components/Account/WaysIn';
import { SubscriptionRow } from '../components/Billing/SubscriptionRow';
import { Button } from '../components/ui/Button';
import { ask } from '../components/ui/dialogs';
import { Header } from '../components/ui/Header';
import { MenuRow } from '../components/ui/MenuRow';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { Scroll } from '../components/ui/Scroll';
import { View } from '../components/ui/View';
import { useAccountGate } from '../hooks/useAccountGate';
import { signOut, useSession } from '../store/session';
import { hasUnsent } from '../store/sync';
import { t } from '../utils/i18n';

const agreesToLoseUnsent = () =>
  ask({
    title: t('account.signOut.unsentTitle'),
    text: t('account.signOut.unsentText'),
    yes: t('account.signOut.anyway'),
    no: t('account.signOut.stay'),
    danger: true,
  });

async function leave() {
  if (!hasUnsent() || (await agreesToLoseUnsent())) await signOut();
}

export function SettingsScreen({ navigation }) {
  const user = useSession((session) => session.user);
  const withAccount = useAccountGate();
  return (
    <Screen header={<Header title={t('account.settings.title')} />}>
      <Scroll className="gap-5">
        {!user && (
          <View className="gap-2">
            <Notice tone="warn" icon="alert-triangle" text={t('account.settings.guestWarning')} />
            <Button title={t('account.create')} onPress={() => withAccount()} />
          </View>
        )}
        <DevicePreferences />
        <SettingsGroup title={t('account.settings.planAndData')}>
          <SubscriptionRow />
          {user && (
            <MenuRow
              icon="refresh-cw"
              title={t('account.settings.sync')}
              detail={t('account.settings.syncDetail')}
              onPress={() => navigation.navigate('NotSaved')}
            />
          )}
          <MenuRow
            icon="archive"
            title={t('account.settings.backup')}
            detail={t('account.settings.backupDetail')}
            onPress={() => navigation.navigate('Backup')}
          />
        </SettingsGroup>
        {user && <WaysIn email={user.email} />}
        {user && (
          <SettingsGroup title={t('account.settings.account')}>
            <MenuRow
              icon="log-out"
              title={t('account.signOut.title')}
              detail={t('account.signOut.detail', { username: user.username })}
              end={null}
              onPress={leave}
            />
            <MenuRow
              danger
              icon="trash-2"
              title={t('account.deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </SettingsGroup>
        )}
        <LegalLinks />
      </Scroll>
    </Screen>
  );
}
