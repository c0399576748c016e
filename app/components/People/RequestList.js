import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useFriends } from '../../hooks/useFriends';
import { t } from '../../utils/i18n';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { QueryStatus } from '../ui/QueryStatus';
import { SectionTitle } from '../ui/SectionTitle';
import { openPerson, PersonRow } from './PersonRow';
import { TieButtons } from './TieControl';

const section = (name, people) =>
  people.length > 0 ? [{ id: name, heading: t(`people.requests.${name}`) }, ...people] : [];

const typeOf = (item) => (item.heading ? 'heading' : 'person');

function drawItem({ item }) {
  if (item.heading) return <SectionTitle title={item.heading} />;
  return (
    <PersonRow person={item} onPress={() => openPerson(item)}>
      <TieButtons small person={item} />
    </PersonRow>
  );
}

export function RequestList() {
  const navigation = useNavigation();
  const { circle, query } = useFriends();
  const items = useMemo(
    () => [...section('incoming', circle.incoming), ...section('outgoing', circle.outgoing)],
    [circle]
  );
  const empty = (
    <EmptyState
      title={t('people.requests.emptyTitle')}
      text={t('people.requests.emptyText')}
      action={{
        icon: 'grid',
        title: t('people.showMyCode'),
        onPress: () => navigation.navigate('MyCode'),
      }}
    />
  );
  return (
    <List
      underButton
      data={items}
      renderItem={drawItem}
      getItemType={typeOf}
      ListHeaderComponent={<QueryStatus query={query} />}
      ListEmptyComponent={query.data ? empty : null}
      onRefresh={query.refetch}
    />
  );
}
