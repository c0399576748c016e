import { useAccountGate } from '../../hooks/useAccountGate';
import { useMeeting } from '../../hooks/useMeeting';
import { metBook } from '../../store/met';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { TieControl } from './TieControl';

/** "Add friend" for a scanned person. It goes through the queue, so it works with no signal. */
export function MeetingControl({ met, onAdd = () => metBook.ask(met.shareSlug) }) {
  const { state } = useMeeting(met);
  const withAccount = useAccountGate();
  const takeBack = () => metBook.amend(met.id, { requestWaiting: false });

  if (state === 'none' || state === 'sending') {
    return (
      <Button
        icon="user-plus"
        title={t('people.do.request')}
        busy={state === 'sending'}
        className="min-h-16"
        onPress={onAdd}
      />
    );
  }
  const notice = {
    gone: { icon: 'link', tone: 'warn' },
    queued: { icon: 'clock', action: { title: t('common.cancel'), onPress: takeBack } },
    needsAccount: {
      icon: 'clock',
      action: { title: t('people.createAccount'), onPress: () => withAccount() },
    },
  }[state];
  if (notice) return <Notice {...notice} text={t(`people.standing.${state}`)} />;
  // Asking back accepts their request, and unlike a plain Accept it can wait for a signal.
  return <TieControl person={met.person} onAccept={onAdd} />;
}
