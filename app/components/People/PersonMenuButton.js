import { useNavigation } from '@react-navigation/native';
import { useTieActions } from '../../hooks/useTieActions';
import { metBook } from '../../store/met';
import { useSession } from '../../store/session';
import { t } from '../../utils/i18n';
import { showMenu } from '../ui/dialogs';
import { IconButton } from '../ui/IconButton';
import { showUndo } from '../ui/toasts';
import { startReport } from './reporting';

export function PersonMenuButton({ person, standing, met }) {
  const navigation = useNavigation();
  const isSignedIn = useSession((session) => session.status === 'account');
  const { act } = useTieActions(person);
  const isOther = isSignedIn && person && standing !== 'self';

  const forget = () => {
    navigation.goBack();
    showUndo(t('people.met.removed'), metBook.remove(met).undo);
  };
  const danger = (action, icon) => ({
    icon,
    title: t(`people.do.${action}`),
    danger: true,
    onPress: () => act(action),
  });
  const items = [
    met && { icon: 'trash-2', title: t('people.met.remove'), onPress: forget },
    isOther && {
      icon: 'flag',
      title: t('people.report.profile'),
      onPress: () => startReport('profile', person.id),
    },
    standing === 'friends' && danger('remove', 'user-minus'),
    isOther && standing !== 'blocked' && danger('block', 'slash'),
  ].filter(Boolean);

  if (items.length === 0) return null;
  return (
    <IconButton
      icon="more-horizontal"
      label={t('common.more')}
      onPress={() => showMenu(person?.displayName ?? t('people.met.unknown'), items)}
    />
  );
}
