import { useRef } from 'react';
import { AccountNeeded } from '../components/Account/AccountNeeded';
import { ActivityCard } from '../components/Feed/ActivityCard';
import { CommentBar } from '../components/Feed/CommentBar';
import { CommentRow } from '../components/Feed/CommentRow';
import { MorePages } from '../components/Feed/MorePages';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { List } from '../components/ui/List';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useComments } from '../hooks/useFeed';
import { useSession } from '../store/session';
import { t } from '../utils/i18n';

const Page = (props) => <Screen header={<Header title={t('feed.commentsTitle')} />} {...props} />;

function Conversation({ activityId }) {
  const { query, items, loadMore } = useComments(activityId);
  const list = useRef(null);
  const activity = query.data?.pages[0].activity;

  if (query.error?.code === 'activity_not_found') {
    return (
      <Page>
        <EmptyState title={query.error.message} />
      </Page>
    );
  }
  const top = (
    <>
      <QueryStatus query={query} />
      {activity && <ActivityCard activity={activity} />}
    </>
  );
  const empty = (
    <Text tone="quiet" className="py-4 text-center">
      {t('feed.noComments')}
    </Text>
  );
  const showNewest = () => list.current?.scrollToTop();
  return (
    <Page footer={<CommentBar activityId={activityId} onSent={showNewest} />}>
      <List
        ref={list}
        data={items}
        renderItem={({ item }) => <CommentRow comment={item} activity={activity} />}
        ListHeaderComponent={top}
        ListEmptyComponent={activity ? empty : null}
        ListFooterComponent={<MorePages query={query} onPress={loadMore} />}
        onEndReached={loadMore}
        onRefresh={query.refetch}
      />
    </Page>
  );
}

export function CommentsScreen({ route }) {
  const isSignedIn = useSession((session) => session.status === 'account');
  if (isSignedIn) return <Conversation activityId={route.params.activityId} />;
  return (
    <Page>
      <AccountNeeded text={t('people.guest')} />
    </Page>
  );
}
