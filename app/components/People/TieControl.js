import { standingWith, tieWith } from '../../../core/friends/circle.js';
import { useFriends } from '../../hooks/useFriends';
import { useTieActions } from '../../hooks/useTieActions';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { View } from '../ui/View';

const OFFERS = {
  none: [{ action: 'request', icon: 'user-plus' }],
  incoming: [
    { action: 'accept', icon: 'check' },
    { action: 'decline', kind: 'outline' },
  ],
  outgoing: [{ action: 'cancel', kind: 'outline' }],
  blocked: [{ action: 'unblock', kind: 'outline' }],
};

const NOTICES = {
  self: { icon: 'smile' },
  friends: { icon: 'users', tone: 'good' },
  incoming: { icon: 'mail' },
  outgoing: { icon: 'check-circle', tone: 'good' },
  blocked: { icon: 'slash', tone: 'danger' },
};

function useTie(person) {
  const { circle, myId } = useFriends();
  const actions = useTieActions(tieWith(circle, person.id) ?? person);
  return { standing: standingWith(circle, myId, person.id), ...actions };
}

/** What can be done next about a person: add, accept or decline, cancel, unblock. */
export function TieButtons({ person, small, onAccept }) {
  const { standing, act, busy } = useTie(person);
  if (!OFFERS[standing]) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {OFFERS[standing].map(({ action, ...look }) => (
        <Button
          key={action}
          title={t(`people.do.${action}`)}
          small={small}
          busy={busy === action}
          disabled={Boolean(busy)}
          className="grow"
          onPress={(action === 'accept' && onAccept) || (() => act(action))}
          {...look}
        />
      ))}
    </View>
  );
}

/** Where things stand with a person, in words, and what can be done next. */
export function TieControl({ person, onAccept }) {
  const { standing, act } = useTie(person);
  const isAsked = standing === 'outgoing';
  return (
    <View className="gap-2">
      {NOTICES[standing] && (
        <Notice
          {...NOTICES[standing]}
          text={t(`people.standing.${standing}`)}
          action={isAsked && { title: t('common.cancel'), onPress: () => act('cancel') }}
          className="min-h-[52px]"
        />
      )}
      {!isAsked && <TieButtons person={person} onAccept={onAccept} />}
    </View>
  );
}
