import { flagEvent, markGoing, refreshEvents, savePlan, withdrawEvent } from '../actions/events';
import { CompanionRow } from '../components/Event/CompanionRow';
import { EventChoices } from '../components/Event/EventChoices';
import { EventFacts } from '../components/Event/EventFacts';
import { InvitationAnswer } from '../components/Event/Invitations';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { List } from '../components/ui/List';
import { Notice } from '../components/ui/Notice';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { Text } from '../components/ui/Text';
import { View } from '../components/ui/View';
import { useAccountGate } from '../hooks/useAccountGate';
import { useCompany, useEvent, useInvitations } from '../hooks/useEvents';
import { useToday } from '../hooks/useToday';
import { t } from '../utils/i18n';

const drawCompanion = ({ item }) => <CompanionRow friend={item} />;

function FlagOrWithdraw({ event }) {
  const withAccount = useAccountGate();
  const [icon, name, action] = event.isMine
    ? ['trash-2', 'withdraw', withdrawEvent]
    : ['flag', 'flag', flagEvent];
  return (
    <IconButton
      icon={icon}
      label={t(`events.${name}`)}
      onPress={() => withAccount(() => action(event))}
    />
  );
}

function GoingButton({ event, isGoing }) {
  return (
    <Button
      role="checkbox"
      aria-checked={isGoing}
      kind={isGoing ? 'outline' : 'primary'}
      icon={isGoing ? 'check-circle' : 'plus-circle'}
      label={t('events.going')}
      title={t(isGoing ? 'events.youAreGoing' : 'events.going')}
      onPress={() => (isGoing ? savePlan(event, { going: false }) : markGoing(event))}
    />
  );
}

export function EventDetailScreen({ route, navigation }) {
  const { eventId } = route.params;
  const { event, plan, query, isUnlisted } = useEvent(eventId);
  const company = useCompany(eventId);
  const invitation = useInvitations().find((open) => open.event.id === eventId);
  const today = useToday();
  const isGoing = Boolean(plan?.going);
  const header = (
    <Header title={t('events.detailTitle')}>
      {event && !isUnlisted && <FlagOrWithdraw event={event} />}
    </Header>
  );

  if (!event || (isUnlisted && !isGoing)) {
    const back = { title: t('common.missing.action'), onPress: navigation.goBack };
    return (
      <Screen header={header}>
        {isUnlisted ? (
          <EmptyState
            title={t('events.unlisted.title')}
            text={t('events.unlisted.text')}
            action={back}
          />
        ) : (
          <QueryStatus query={query} className="mx-4" />
        )}
      </Screen>
    );
  }

  const canInvite = !isUnlisted && event.endDate >= today;
  const top = (
    <View className="gap-3">
      {isUnlisted && <Notice tone="warn" text={t('events.unlisted.planKept')} />}
      {!isUnlisted && query.isError && (
        <QueryStatus className="" query={{ ...query, data: event, refetch: refreshEvents }} />
      )}
      <EventFacts event={event} />
      {invitation && (
        <Card small className="gap-2.5">
          <InvitationAnswer invitation={invitation} />
        </Card>
      )}
      <EventChoices event={event} plan={plan} friends={company.friends} canInvite={canInvite} />
      <SectionTitle title={t('events.friends.title')} className="-mt-1" />
      {!(query.isError && company.query.data) && <QueryStatus query={company.query} />}
    </View>
  );
  const nobody = (company.query.data || !company.isSignedIn) && (
    <Text tone="quiet">
      {t(company.isSignedIn ? 'events.friends.none' : 'events.friends.guest')}
    </Text>
  );
  return (
    <Screen header={header} footer={<GoingButton event={event} isGoing={isGoing} />}>
      <List
        data={company.friends}
        renderItem={drawCompanion}
        ListHeaderComponent={top}
        ListEmptyComponent={nobody || null}
        onRefresh={refreshEvents}
      />
    </Screen>
  );
}
