import { useState } from 'react';
import { MAX_CITY_LENGTH } from '../../core/events/schemas';
import { refreshEvents } from '../actions/events';
import { EventRow } from '../components/Event/EventRow';
import { Invitations } from '../components/Event/Invitations';
import { MorePages } from '../components/Feed/MorePages';
import { TabHeader } from '../components/TabHeader';
import { AddButton } from '../components/ui/AddButton';
import { Chip } from '../components/ui/Chip';
import { EmptyState } from '../components/ui/EmptyState';
import { List } from '../components/ui/List';
import { Notice } from '../components/ui/Notice';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { SearchPill } from '../components/ui/SearchPill';
import { View } from '../components/ui/View';
import { useAccountGate } from '../hooks/useAccountGate';
import { useUpcomingEvents } from '../hooks/useEvents';
import { usePosition } from '../hooks/usePosition';
import { t } from '../utils/i18n';

const drawEvent = ({ item }) => <EventRow event={item} />;

export function EventsScreen({ navigation }) {
  const withAccount = useAccountGate();
  const [typed, setTyped] = useState('');
  const { position, problem, isFinding, find, forget } = usePosition();
  const { query, events, loadMore, city, answered } = useUpcomingEvents(typed, position);
  const isNearMe = Boolean(position || isFinding);
  const openSubmit = () => withAccount(() => navigation.navigate('EventSubmit'));

  const top = (
    <>
      {problem && (
        <Notice
          tone="warn"
          icon="navigation"
          text={t(`events.nearMe.${problem}`)}
          className="mb-3"
        />
      )}
      {isFinding && <Notice icon="navigation" text={t('events.nearMe.finding')} className="mb-3" />}
      <QueryStatus query={query} />
      {!city && <Invitations />}
    </>
  );
  const empty = (
    <EmptyState
      title={city ? t('events.empty.inCity', { city }) : t('events.empty.title')}
      text={t(city ? 'events.empty.inCityText' : 'events.empty.text')}
      action={{ title: t('events.empty.action'), onPress: openSubmit }}
    />
  );
  return (
    <Screen inTab header={<TabHeader title={t('common.tabs.Events')} />}>
      <View className="flex-row flex-wrap items-center gap-x-2 px-4 pb-2">
        <SearchPill
          label={t('events.searchCity')}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_CITY_LENGTH}
          className="min-w-40 flex-1"
        />
        <Chip
          role="checkbox"
          icon="navigation"
          title={t('events.nearMe.title')}
          selected={isNearMe}
          onPress={isNearMe ? forget : find}
        />
      </View>
      <List
        // Another search starts at its top.
        key={answered}
        underButton
        data={events}
        renderItem={drawEvent}
        ListHeaderComponent={top}
        ListEmptyComponent={query.data && !query.isPlaceholderData ? empty : null}
        ListFooterComponent={
          <MorePages title={t('events.more')} query={query} onPress={loadMore} />
        }
        onEndReached={loadMore}
        onRefresh={refreshEvents}
      />
      <AddButton label={t('events.submit.title')} onPress={openSubmit} />
    </Screen>
  );
}
