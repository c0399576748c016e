import { useMutation } from '@tanstack/react-query';
import { declineInvitation, markGoing } from '../../actions/events';
import { useInvitations } from '../../hooks/useEvents';
import { t } from '../../utils/i18n';
import { Avatar } from '../People/Avatar';
import { Button } from '../ui/Button';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { EventRow } from './EventRow';

export function InvitationAnswer({ invitation: { event, from } }) {
  const decline = useMutation({ mutationFn: declineInvitation });
  const [first, ...others] = from;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Avatar person={first} size={28} />
        <Text variant="small" className="flex-1">
          {t('events.invitations.from', { name: first.displayName, count: others.length })}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          small
          className="flex-1"
          title={t('events.invitations.accept')}
          onPress={() => markGoing(event)}
        />
        <Button
          small
          kind="outline"
          className="flex-1"
          title={t('events.invitations.decline')}
          busy={decline.isPending}
          onPress={() => decline.mutate(event)}
        />
      </View>
    </>
  );
}

export function Invitations() {
  const invitations = useInvitations();
  if (invitations.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('events.invitations.title')} />
      {invitations.map((invitation) => (
        <EventRow key={invitation.event.id} event={invitation.event}>
          <InvitationAnswer invitation={invitation} />
        </EventRow>
      ))}
      <SectionTitle title={t('events.upcoming')} />
    </>
  );
}
