import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ask, showMenu } from '../components/ui/dialogs';
import { showToast } from '../components/ui/toasts';
import { copyText, shareText } from '../device/share';
import { api } from '../store/api';
import { setUser, useSession } from '../store/session';
import { t } from '../utils/i18n';

const PATH = '/me/share-link';

const sayCopied = () => showToast(t('profile.code.copied'));
const sayFailed = () => showToast(t('profile.code.failed'));

/** What can be done with the user's own profile link. */
export function useShareLink() {
  const { navigate } = useNavigation();
  const link = useSession((session) => session.user?.shareUrl);
  const change = useMutation({
    mutationFn: (verb) => api[verb](PATH),
    onSuccess(user) {
      setUser(user);
      if (user.shareUrl) showToast(t('profile.link.resetDone'));
    },
    onError: (error) => showToast(error.message),
  });

  const ending = (name, icon, verb) => {
    const title = t(`profile.link.${name}`);
    const question = {
      title: t(`profile.link.${name}Title`),
      text: t('profile.link.warning'),
      yes: title,
      danger: true,
    };
    const onPress = async () => (await ask(question)) && change.mutate(verb);
    return { icon, title, detail: t(`profile.link.${name}Detail`), onPress };
  };

  function share() {
    if (!link) return navigate('MyCode');
    return shareText(link).then((outcome) => outcome === 'copied' && sayCopied(), sayFailed);
  }

  return {
    share,
    copy: () => copyText(link).then(sayCopied, sayFailed),
    manage: () =>
      showMenu(t('profile.link.menu'), [
        ending('reset', 'refresh-cw', 'post'),
        ending('turnOff', 'eye-off', 'delete'),
      ]),
    turnOn: () => change.mutate('post'),
    isChanging: change.isPending,
  };
}
