import { useState } from 'react';
import { standingWith } from '../../core/friends/circle.js';
import { MAX_SEARCH_LENGTH } from '../../core/friends/schemas.js';
import { AccountNeeded } from '../components/Account/AccountNeeded';
import { MetLink } from '../components/People/MetLink';
import { openPerson, PersonRow } from '../components/People/PersonRow';
import { TieButtons } from '../components/People/TieControl';
import { Badge } from '../components/ui/Badge';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { List } from '../components/ui/List';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { SearchPill } from '../components/ui/SearchPill';
import { View } from '../components/ui/View';
import { useFriends } from '../hooks/useFriends';
import { usePeopleSearch } from '../hooks/usePeopleSearch';
import { readLink } from '../hooks/useScanning';
import { t } from '../utils/i18n';

function Match({ person }) {
  const { circle, myId } = useFriends();
  const isFriend = standingWith(circle, myId, person.id) === 'friends';
  return (
    <PersonRow person={person} onPress={() => openPerson(person)}>
      {isFriend && <Badge tone="good" text={t('people.badge.friends')} />}
      <TieButtons small person={person} />
    </PersonRow>
  );
}

const drawMatch = ({ item }) => <Match person={item} />;

export function AddFriendScreen({ navigation }) {
  const { myId } = useFriends();
  const [typed, setTyped] = useState('');
  const { term, isSearching, query, people } = usePeopleSearch(myId ? typed : '');

  function onType(text) {
    const { shareSlug } = readLink(text);
    setTyped(shareSlug ? '' : text.slice(0, MAX_SEARCH_LENGTH));
    if (shareSlug) navigation.navigate('Person', { shareSlug });
  }

  const scan = {
    icon: 'maximize',
    title: t('people.scanCode'),
    onPress: () => navigation.navigate('Scan'),
  };
  const invitation = (
    <EmptyState title={t('people.search.startTitle')} text={t('people.search.start')} action={scan}>
      <Button
        kind="outline"
        icon="grid"
        title={t('people.showMyCode')}
        onPress={() => navigation.navigate('MyCode')}
      />
    </EmptyState>
  );
  const nobody = query.isSuccess && !query.isPlaceholderData && (
    <EmptyState title={t('people.noMatch', { typed: term })} text={t('people.search.nobody')} />
  );
  return (
    <Screen header={<Header title={t('people.add')} />}>
      {myId ? (
        <>
          <View className="px-4 pb-2">
            <SearchPill label={t('people.search.label')} value={typed} onChangeText={onType} />
          </View>
          <List
            data={people}
            renderItem={drawMatch}
            ListHeaderComponent={isSearching ? <QueryStatus query={query} /> : <MetLink />}
            ListEmptyComponent={isSearching ? nobody || null : invitation}
          />
        </>
      ) : (
        <AccountNeeded text={t('people.guest')} />
      )}
    </Screen>
  );
}
