import { assigneeIdOf, isShared } from '../../../core/collaborators';
import { daysBetween } from '../../../core/days';
import { isLate } from '../../../core/planning/due';
import { isDueAfterDeadline } from '../../../core/planning/pace';
import { isDone } from '../../../core/tasks';
import { TYPE_ICONS } from '../../constants/icons';
import { useToday } from '../../hooks/useToday';
import { nearDay } from '../../utils/format';
import { t } from '../../utils/i18n';
import { AssigneeLine } from '../Collaborator/AssigneeLine';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

function dueFact(task, project, today) {
  if (!task.dueDate || isDone(task)) return null;
  if (isLate(task, today)) {
    return { tone: 'danger', text: t('task.late', { count: daysBetween(task.dueDate, today) }) };
  }
  const day = nearDay(task.dueDate, today);
  if (isDueAfterDeadline(task, project)) {
    return { tone: 'warn', text: t('task.afterDeadline', { day }) };
  }
  return { tone: task.dueDate === today ? 'accent-ink' : 'quiet', text: day };
}

const DOT = ' · ';

function FactLine({ task, project, place }) {
  const due = dueFact(task, project, useToday());
  const attachment = task.imageKeys?.length > 0 ? 'image' : task.notes && 'file-text';
  return (
    <View className="flex-row gap-1">
      <View className="pt-[3px]">
        <Icon name={TYPE_ICONS[task.type]} size={13} tone={task.type} />
      </View>
      <Text variant="small" tone="quiet" className="shrink">
        <Text variant="smallStrong" tone={task.type}>
          {t(`task.type.${task.type}`)}
        </Text>
        {due && DOT}
        {due && (
          <Text variant={due.tone === 'quiet' ? 'small' : 'smallStrong'} tone={due.tone}>
            {due.text}
          </Text>
        )}
      </Text>
      {Boolean(place) && (
        <Text variant="small" tone="quiet" numberOfLines={1} className="flex-1">
          {`· ${place}`}
        </Text>
      )}
      {Boolean(attachment) && (
        <View className="pl-0.5 pt-[3px]">
          <Icon name={attachment} size={13} tone="quiet" />
        </View>
      )}
    </View>
  );
}

/** A row's quiet lines: the type, when it is due, where it belongs, and who is on it. */
export function TaskFacts({ task, project, place }) {
  const assigneeId = task.assigneeId && isShared(project) && assigneeIdOf(task, project);
  return (
    <>
      <FactLine task={task} project={project} place={place} />
      {assigneeId && <AssigneeLine assigneeId={assigneeId} />}
    </>
  );
}
