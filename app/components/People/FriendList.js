import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { peopleMatching } from '../../../core/friends/circle.js';
import { useFriends } from '../../hooks/useFriends';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { QueryStatus } from '../ui/QueryStatus';
import { SearchPill } from '../ui/SearchPill';
import { MetLink } from './MetLink';
import { openPerson, PersonRow } from './PersonRow';

export const FITS_WITHOUT_SEARCH = 8;

const drawFriend = ({ item }) => (
  <PersonRow
    person={item}
    end={<Icon name="chevron-right" size={18} tone="quiet" />}
    onPress={() => openPerson(item)}
  />
);

export function NoFriendsYet({ title = t('people.noFriends.title'), text, children }) {
  const navigation = useNavigation();
  const scan = {
    icon: 'maximize',
    title: t('people.scanCode'),
    onPress: () => navigation.navigate('Scan'),
  };
  return (
    <EmptyState title={title} text={text ?? t('people.noFriends.text')} action={scan}>
      <Button
        kind="outline"
        icon="search"
        title={t('people.search.label')}
        onPress={() => navigation.navigate('AddFriend')}
      />
      {children}
    </EmptyState>
  );
}

export function FriendList() {
  const navigation = useNavigation();
  const { friends, circle, query } = useFriends();
  const [typed, setTyped] = useState('');
  const shown = useMemo(() => peopleMatching(friends, typed), [friends, typed]);

  const header = (
    <>
      <QueryStatus query={query} />
      {(friends.length > FITS_WITHOUT_SEARCH || typed !== '') && (
        <SearchPill
          label={t('people.searchFriends')}
          value={typed}
          onChangeText={setTyped}
          className="mb-3"
        />
      )}
      {typed === '' && <MetLink />}
    </>
  );
  const empty = typed ? <EmptyState title={t('people.noMatch', { typed })} /> : <NoFriendsYet />;
  const blocked = circle.blocked.length > 0 && (
    <Button
      kind="plain"
      title={t('people.blocked.link', { count: circle.blocked.length })}
      onPress={() => navigation.navigate('Blocked')}
    />
  );
  return (
    <List
      underButton
      data={shown}
      renderItem={drawFriend}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? empty : null}
      ListFooterComponent={blocked || null}
      onRefresh={query.refetch}
    />
  );
}
