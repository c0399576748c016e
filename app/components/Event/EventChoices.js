import { addToCalendar, inviteFriends, withRoomFor, withSubscription } from '../../actions/events';
import { useAccountGate } from '../../hooks/useAccountGate';
import { useStash } from '../../hooks/useStash';
import { t } from '../../utils/i18n';
import { FriendPickerSheet } from '../People/FriendPickerSheet';
import { Card } from '../ui/Card';
import { openDialog } from '../ui/dialogs';
import { MenuRow } from '../ui/MenuRow';
import { CostumeSheet } from './CostumeSheet';

export function EventChoices({ event, plan, friends, canInvite }) {
  const withAccount = useAccountGate();
  const projects = useStash((stash) => stash.list('project'));
  const brought = projects.filter(({ id }) => plan?.going && plan.projectIds.includes(id));

  const pickCostumes = () =>
    openDialog(CostumeSheet, { event, projectIds: brought.map(({ id }) => id) });
  const pickFriends = () =>
    openDialog(FriendPickerSheet, {
      title: t('events.invite'),
      confirmTitle: t('events.sendInvitations'),
      excludeIds: friends.map(({ id }) => id),
      onConfirm: (userIds) => inviteFriends(event, userIds),
    });

  return (
    <Card className="py-2">
      <MenuRow
        icon="scissors"
        title={t('events.costumes.bring')}
        detail={brought.map(({ character }) => character).join(', ')}
        onPress={() => withRoomFor(event, pickCostumes)}
      />
      {canInvite && (
        <MenuRow
          icon="user-plus"
          title={t('events.invite')}
          onPress={() => withAccount(() => withSubscription(pickFriends))}
        />
      )}
      <MenuRow
        icon="calendar"
        title={t('events.calendar.add')}
        onPress={() => addToCalendar(event)}
      />
    </Card>
  );
}
