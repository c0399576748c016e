import { daysBetween } from '../../../core/days';
import { isOverdue } from '../../../core/planning/due';
import { summarize } from '../../../core/progress';
import { useToday } from '../../hooks/useToday';
import { t } from '../../utils/i18n';
import { Badge } from '../ui/Badge';

const CLOSE_DAYS = 7;

/** `{ text, tone }` for where a build stands in time, or null when there is nothing to say. */
export function deadlineOf({ project, tasks }, today) {
  if (isOverdue(project, today)) return { text: t('project.overdue'), tone: 'danger' };
  const { finished } = summarize(tasks);
  if (project.archived || !project.deadline) {
    return finished ? { text: t('project.finished'), tone: 'good' } : null;
  }
  const count = daysBetween(today, project.deadline);
  const hurry = count <= CLOSE_DAYS ? 'warn' : 'accent-ink';
  return { text: t('project.daysLeft', { count }), tone: finished ? 'good' : hurry };
}

export function DeadlineBadge({ build }) {
  const deadline = deadlineOf(build, useToday());
  return deadline && <Badge {...deadline} />;
}
