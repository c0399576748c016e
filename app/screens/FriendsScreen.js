import { useDeferredValue } from 'react';
import { AccountNeeded } from '../components/Account/AccountNeeded';
import { FeedList } from '../components/Feed/FeedList';
import { FriendList } from '../components/People/FriendList';
import { MetLink } from '../components/People/MetLink';
import { RequestList } from '../components/People/RequestList';
import { TabHeader } from '../components/TabHeader';
import { AddButton } from '../components/ui/AddButton';
import { IconButton } from '../components/ui/IconButton';
import { PillTabs } from '../components/ui/PillTabs';
import { Screen } from '../components/ui/Screen';
import { Scroll } from '../components/ui/Scroll';
import { useFriends } from '../hooks/useFriends';
import { t } from '../utils/i18n';

const SEGMENTS = { feed: FeedList, friends: FriendList, requests: RequestList };

export function FriendsScreen({ navigation, route }) {
  const { circle, myId } = useFriends();
  const segment = Object.keys(SEGMENTS).find((name) => name === route.params?.segment) ?? 'feed';
  // The pill answers the tap at once, and its list follows.
  const Segment = SEGMENTS[useDeferredValue(segment)];
  const counts = { friends: circle.friends.length, requests: circle.incoming.length };
  const tabs = Object.keys(SEGMENTS).map((value) => ({
    value,
    title: t(`people.segments.${value}`),
    count: counts[value] || undefined,
  }));

  const header = (
    <TabHeader title={t('common.tabs.Friends')}>
      <IconButton
        icon="maximize"
        label={t('scan.title')}
        onPress={() => navigation.navigate('Scan')}
      />
    </TabHeader>
  );
  return (
    <Screen inTab header={header}>
      {myId ? (
        <>
          <PillTabs
            tabs={tabs}
            value={segment}
            onChange={(chosen) => navigation.setParams({ segment: chosen })}
            className="px-4 pb-2"
          />
          <Segment />
          <AddButton
            icon="user-plus"
            label={t('people.add')}
            onPress={() => navigation.navigate('AddFriend')}
          />
        </>
      ) : (
        <Scroll className="">
          <MetLink />
          <AccountNeeded text={t('people.guest')} />
        </Scroll>
      )}
    </Screen>
  );
}
