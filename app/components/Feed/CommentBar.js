import { useCommentDraft } from '../../hooks/useFeed';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import { Notice } from '../ui/Notice';
import { View } from '../ui/View';

export function CommentBar({ activityId, onSent }) {
  const { body, type, send, problem, isSending } = useCommentDraft(activityId, onSent);
  useLeaveGuard(body.trim() !== '');
  return (
    <>
      {Boolean(problem) && <Notice tone="danger" icon="alert-circle" text={problem} />}
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          aria-label={t('feed.write')}
          aria-invalid={Boolean(problem)}
          placeholder={t('feed.write')}
          value={body}
          onChangeText={type}
          className="max-h-32 min-h-12 flex-1 rounded-control bg-chip px-3.5 py-3"
        />
        <Button small title={t('feed.send')} busy={isSending} onPress={send} />
      </View>
    </>
  );
}
