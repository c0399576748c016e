import { useFeed } from '../../hooks/useFeed';
import { useFriends } from '../../hooks/useFriends';
import { navigationRef } from '../../navigation/navigationRef';
import { t } from '../../utils/i18n';
import { NoFriendsYet } from '../People/FriendList';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { QueryStatus } from '../ui/QueryStatus';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { ActivityCard } from './ActivityCard';
import { authorName } from './CommentRow';
import { MorePages } from './MorePages';

function CommentsLink({ activity: { id, commentCount: count, latestComment } }) {
  return (
    <Tap
      className="flex-row items-center gap-2.5 rounded-control bg-soft px-3 py-2"
      onPress={() => navigationRef.navigate('Comments', { activityId: id })}>
      <Icon name="message-circle" size={18} tone="accent-ink" />
      <Text variant="small" numberOfLines={3} className="flex-1">
        <Text variant="smallStrong" tone="accent-ink">
          {count > 0 ? t('feed.comments', { count }) : t('feed.comment')}
        </Text>
        {latestComment &&
          t('feed.latest', { name: authorName(latestComment), body: latestComment.body })}
      </Text>
    </Tap>
  );
}

const drawActivity = ({ item }) => (
  <ActivityCard activity={item}>
    <CommentsLink activity={item} />
  </ActivityCard>
);

export function FeedList() {
  const { query, items, loadMore } = useFeed();
  const { friends } = useFriends();
  const why = friends.length > 0 ? 'quiet' : 'alone';
  const empty = <NoFriendsYet title={t(`feed.${why}.title`)} text={t(`feed.${why}.text`)} />;
  return (
    <List
      underButton
      data={items}
      renderItem={drawActivity}
      ListHeaderComponent={<QueryStatus query={query} />}
      ListEmptyComponent={query.data ? empty : null}
      ListFooterComponent={<MorePages query={query} onPress={loadMore} />}
      onEndReached={loadMore}
      onRefresh={query.refetch}
    />
  );
}
