import { useMutation } from '@tanstack/react-query';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { ask } from '../components/ui/dialogs';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { MenuRow } from '../components/ui/MenuRow';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { Scroll } from '../components/ui/Scroll';
import { Text } from '../components/ui/Text';
import { showToast } from '../components/ui/toasts';
import { deleteAccount, useSession } from '../store/session';
import { t } from '../utils/i18n';

const CONSEQUENCES = { plans: 'scissors', profile: 'users', comments: 'message-circle' };

/** It has an address of its own, because Google Play asks for a web page that deletes an account. */
export function DeleteAccountScreen({ navigation }) {
  const user = useSession((session) => session.user);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess() {
      navigation.popToTop();
      showToast(t('account.deletion.done'));
    },
  });

  async function confirm() {
    const agreed = await ask({
      title: t('account.deletion.question', { username: user.username }),
      text: t('account.deletion.final'),
      yes: t('account.deletion.yes'),
      danger: true,
    });
    if (agreed) deletion.mutate();
  }

  const signIn = () => navigation.navigate('SignIn', { mode: 'returning' });
  return (
    <Screen header={<Header title={t('account.deletion.title')} />}>
      <Scroll>
        {user ? (
          <>
            <Text>{t('account.deletion.intro', { username: user.username })}</Text>
            <Card small>
              {Object.entries(CONSEQUENCES).map(([name, icon]) => (
                <MenuRow
                  key={name}
                  icon={icon}
                  {...t(`account.deletion.${name}`, { returnObjects: true })}
                />
              ))}
            </Card>
            <Notice tone="warn" icon="credit-card" text={t('account.deletion.billing')} />
            {deletion.isError && (
              <Notice tone="danger" icon="alert-circle" text={deletion.error.message} />
            )}
            <Button
              kind="outline"
              icon="archive"
              title={t('account.deletion.backup')}
              onPress={() => navigation.navigate('Backup')}
            />
            <Button
              kind="danger"
              title={t('account.deletion.action')}
              busy={deletion.isPending}
              onPress={confirm}
            />
          </>
        ) : (
          <EmptyState
            title={t('account.deletion.signInTitle')}
            text={t('account.deletion.signInText')}
            action={{ title: t('account.signIn'), onPress: signIn }}
          />
        )}
      </Scroll>
    </Screen>
  );
}
