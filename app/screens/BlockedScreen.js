import { PersonRow } from '../components/People/PersonRow';
import { TieButtons } from '../components/People/TieControl';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { List } from '../components/ui/List';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { useFriends } from '../hooks/useFriends';
import { t } from '../utils/i18n';

const drawPerson = ({ item }) => (
  <PersonRow person={item} end={<TieButtons small person={item} />} />
);

export function BlockedScreen() {
  const { circle, query } = useFriends();
  const empty = <EmptyState mood="happy" title={t('people.blocked.empty')} />;
  return (
    <Screen header={<Header title={t('people.blocked.title')} />}>
      <List
        data={circle.blocked}
        renderItem={drawPerson}
        ListHeaderComponent={<QueryStatus query={query} />}
        ListEmptyComponent={query.data ? empty : null}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
