import { useNavigation } from '@react-navigation/native';
import { t } from '../../utils/i18n';
import { Notice } from '../ui/Notice';

/** A new account has only a made-up name, which tells the people who scan it nothing. */
export function BareProfileNotice({ user }) {
  const { navigate } = useNavigation();
  if (user.avatarKey || user.socials.length > 0) return null;
  const text = t(`profile.finish.${user.displayName === user.username ? 'unnamed' : 'text'}`);
  const action = { title: t('profile.finish.action'), onPress: () => navigate('ProfileEdit') };
  return <Notice icon="tag" text={text} action={action} />;
}
