import { canDeleteComment } from '../../../core/feed/schemas.js';
import { deleteComment } from '../../hooks/useFeed';
import { useSession } from '../../store/session';
import { moment } from '../../utils/format';
import { t } from '../../utils/i18n';
import { openPerson, PersonName } from '../People/PersonRow';
import { startReport } from '../People/reporting';
import { Card } from '../ui/Card';
import { showMenu } from '../ui/dialogs';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toasts';
import { View } from '../ui/View';

export const authorName = ({ author }) => author?.displayName ?? t('feed.deletedUser');

const remove = (comment) =>
  deleteComment(comment).then(
    () => showToast(t('feed.commentDeleted')),
    (error) => showToast(error.message)
  );

export function CommentRow({ comment, activity }) {
  const myId = useSession((session) => session.user?.id);
  const { id, author, authorId, body, createdAt } = comment;
  const title = t('feed.commentBy', { name: authorName(comment) });
  const openMenu = () =>
    showMenu(title, [
      author && { icon: 'user', title: t('feed.viewProfile'), onPress: () => openPerson(author) },
      authorId !== myId && {
        icon: 'flag',
        title: t('people.report.comment'),
        onPress: () => startReport('comment', id),
      },
      canDeleteComment(comment, activity, myId) && {
        icon: 'trash-2',
        title: t('feed.deleteComment'),
        danger: true,
        onPress: () => remove(comment),
      },
    ]);
  return (
    <Card small className="mb-2 gap-1">
      <View className="flex-row items-center gap-2.5">
        <PersonName
          person={author}
          size={36}
          title={authorName(comment)}
          detail={moment(createdAt)}
        />
        <IconButton kind="plain" icon="more-horizontal" label={title} onPress={openMenu} />
      </View>
      <Text selectable>{body}</Text>
    </Card>
  );
}
