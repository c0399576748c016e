import { useMemo, useState } from 'react';
import { standingWith } from '../../core/friends/circle.js';
import { meetingsMatching, newestMetFirst } from '../../core/friends/meetings.js';
import { MetRow } from '../components/People/MetRow';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { List } from '../components/ui/List';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { SearchPill } from '../components/ui/SearchPill';
import { useAccountGate } from '../hooks/useAccountGate';
import { useFriends } from '../hooks/useFriends';
import { retryMetQueue, useMetQueueStalled } from '../hooks/useMetQueue';
import { useStash } from '../hooks/useStash';
import { t } from '../utils/i18n';

const drawMeeting = ({ item }) => <MetRow met={item} />;

export function MetScreen({ navigation }) {
  const meetings = useStash((stash) => stash.list('met'));
  const { circle, myId } = useFriends();
  const stalled = useMetQueueStalled();
  const withAccount = useAccountGate();
  const [typed, setTyped] = useState('');
  const shown = useMemo(
    () =>
      meetingsMatching(meetings, typed)
        .filter(({ person }) => !person || standingWith(circle, myId, person.id) !== 'blocked')
        .sort(newestMetFirst),
    [meetings, typed, circle, myId]
  );
  const scan = () => navigation.navigate('Scan', undefined, { pop: true });

  const top = meetings.length > 0 && (
    <>
      <SearchPill
        label={t('people.met.search')}
        value={typed}
        onChangeText={setTyped}
        className="mb-3"
      />
      {stalled && (
        <Notice
          tone="warn"
          icon="wifi-off"
          text={t('people.met.stalled')}
          action={{ title: t('common.retry'), onPress: retryMetQueue }}
          className="mb-3"
        />
      )}
      {!myId && meetings.some((met) => met.requestWaiting) && (
        <Notice
          text={t('people.met.needAccount')}
          action={{ title: t('people.createAccount'), onPress: () => withAccount() }}
          className="mb-3"
        />
      )}
    </>
  );
  const empty = typed ? (
    <EmptyState title={t('people.noMatch', { typed })} />
  ) : (
    <EmptyState
      title={t('people.met.emptyTitle')}
      text={t('people.met.emptyText')}
      action={{ icon: 'maximize', title: t('people.scanCode'), onPress: scan }}
    />
  );
  const header = (
    <Header title={t('people.met.title')} subtitle={t('people.met.private')}>
      <IconButton icon="maximize" label={t('scan.title')} onPress={scan} />
    </Header>
  );
  return (
    <Screen header={header}>
      <List
        data={shown}
        renderItem={drawMeeting}
        ListHeaderComponent={top || null}
        ListEmptyComponent={empty}
        onRefresh={retryMetQueue}
      />
    </Screen>
  );
}
