import { useAccountGate } from '../../hooks/useAccountGate';
import { metBook } from '../../store/met';
import { useSession } from '../../store/session';
import { moment } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { MeetingControl } from './MeetingControl';
import { MetNote } from './MetNote';
import { TieControl } from './TieControl';

/** What goes under the name on a profile: the friendship, and when the two met. */
export function PersonActions({ shareSlug, profile, met }) {
  const isSignedIn = useSession((session) => session.status === 'account');
  const withAccount = useAccountGate();

  function add() {
    // A guest's wish is noted first, so that it holds if there is no signal to sign up with.
    if (met) metBook.ask(met.shareSlug);
    withAccount(() => met || metBook.ask(shareSlug));
  }

  if (!met) {
    if (isSignedIn) return profile && <TieControl person={profile} />;
    return <Button icon="user-plus" title={t('people.do.request')} onPress={add} />;
  }
  return (
    <View className="gap-3">
      <MeetingControl met={met} onAdd={add} />
      <MetNote met={met} />
      <Text variant="small" tone="quiet" className="text-center">
        {t('people.met.when', { time: moment(met.metAt) })}
      </Text>
    </View>
  );
}
