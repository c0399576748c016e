import { EmailCodeForm } from '../components/Account/EmailCodeForm';
import { LegalLinks } from '../components/Account/LegalLinks';
import { PasskeyChoices } from '../components/Account/PasskeyChoices';
import { ScenePage } from '../components/Account/ScenePage';
import { IconButton } from '../components/ui/IconButton';
import { Text } from '../components/ui/Text';
import { showToast } from '../components/ui/toasts';
import { useSignIn } from '../hooks/useSignIn';
import { navigationRef } from '../navigation/navigationRef';
import { t } from '../utils/i18n';

const PASSKEY_PURPOSES = { new: ['create'], returning: ['sign-in'], either: ['create', 'sign-in'] };

function warnOfOverflow({ projectsOver, bytesOver }) {
  if (projectsOver === 0 && bytesOver === 0) return;
  const reason = projectsOver > 0 ? 'projects' : 'storage';
  showToast(t(`account.overflow.${reason}`, { count: projectsOver }), {
    title: t('account.overflow.plans'),
    onPress: () => navigationRef.navigate('Paywall', { reason }),
  });
}

export function SignInScreen({ navigation, route }) {
  const asked = route.params?.mode;
  const mode = Object.hasOwn(PASSKEY_PURPOSES, asked) ? asked : 'either';
  const { passkey, withCode } = useSignIn({ onOverflow: warnOfOverflow });
  const back = (
    <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
  );
  return (
    <ScenePage corner={back}>
      <Text role="heading" variant="title" className="-mb-3">
        {t(`account.${mode}.title`)}
      </Text>
      <EmailCodeForm
        intro={<Text tone="quiet">{t(`account.${mode}.text`)}</Text>}
        onCode={withCode}>
        <PasskeyChoices purposes={PASSKEY_PURPOSES[mode]} passkey={passkey} />
        <LegalLinks agreeing />
      </EmailCodeForm>
    </ScenePage>
  );
}
