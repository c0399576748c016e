import { dateOf, shiftDay } from './days.js';
import { ownsProject } from './records/owner.js';
import { isDone } from './tasks.js';

const REMINDER_HOUR = 9;
// iOS keeps only 64 pending notifications.
const MAX_SCHEDULED_REMINDERS = 60;

const MINUTES_IN_A_DAY = 24 * 60;

/** When a task's reminder fires in the device's time zone, in milliseconds, or null if it has none. */
function reminderTime({ dueDate, reminderMinutesBefore }) {
  if (!dueDate || reminderMinutesBefore === null) return null;
  // Whole days step along the calendar, so that they keep 09:00 across a clock change.
  const day = shiftDay(dueDate, -Math.floor(reminderMinutesBefore / MINUTES_IN_A_DAY));
  return dateOf(day).setHours(REMINDER_HOUR) - (reminderMinutesBefore % MINUTES_IN_A_DAY) * 60_000;
}

/** A project's reminders for this user: all of them for its owner, their own for a collaborator. */
export function remindersOf(project, tasks, userId) {
  if (project.archived) return [];
  const isOwner = ownsProject(project, userId);
  return tasks
    .filter((task) => !isDone(task) && (isOwner || task.assigneeId === userId))
    .map((task) => ({ task, project, at: reminderTime(task) }))
    .filter(({ at }) => at !== null);
}

const fingerprintOf = ({ task, project, at }) =>
  JSON.stringify([at, task.dueDate, task.title, project.character]);

/**
 * What must change for the phone's notifications to match `reminders`. `pending` and `shown` are
 * the `{ taskId, fingerprint }` of those that are waiting and those in the notification tray.
 */
export function planReminders({ reminders, pending, shown, now }) {
  const upcoming = reminders
    .filter(({ at }) => at > now.getTime())
    .sort((a, b) => a.at - b.at || (a.task.id < b.task.id ? -1 : 1))
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map((reminder) => ({ ...reminder, fingerprint: fingerprintOf(reminder) }));
  const upcomingIds = new Set(upcoming.map(({ task }) => task.id));
  const waiting = new Map(pending.map(({ taskId, fingerprint }) => [taskId, fingerprint]));
  const past = new Map(
    reminders
      .filter(({ at }) => at <= now.getTime())
      .map((reminder) => [reminder.task.id, reminder])
  );

  // Android can deliver an alarm up to an hour late, so one whose time has come is left to fire.
  const isRunningLate = ({ taskId, fingerprint }) =>
    past.has(taskId) && fingerprintOf(past.get(taskId)) === fingerprint;
  const taskIdOf = ({ taskId }) => taskId;

  return {
    schedule: upcoming.filter(({ task, fingerprint }) => waiting.get(task.id) !== fingerprint),
    cancel: pending
      .filter((one) => !upcomingIds.has(one.taskId) && !isRunningLate(one))
      .map(taskIdOf),
    dismiss: shown.filter(({ taskId }) => !past.has(taskId)).map(taskIdOf),
  };
}
