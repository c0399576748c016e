import { planReminders, remindersOf } from '../../core/reminders.js';
import { perProject } from './perProject.js';

const ID_PREFIX = 'reminder:';

const onlyReminders = (notifications) =>
  notifications
    .filter(({ id }) => id.startsWith(ID_PREFIX))
    .map(({ id, fingerprint }) => ({ taskId: id.slice(ID_PREFIX.length), fingerprint }));

/**
 * Keeps the phone's notifications equal to what the stash calls for. Nothing is remembered about
 * what was scheduled: the phone is asked each time, so a repeat or a crash cannot double one.
 */
export function createReminders({ stash, notifier, describe, now = () => new Date() }) {
  let listAll = perProject(stash, remindersOf);
  let queue = Promise.resolve();

  const toNotification = (reminder) => ({
    ...describe(reminder),
    id: ID_PREFIX + reminder.task.id,
    target: { screen: 'TaskEdit', params: { taskId: reminder.task.id } },
    fingerprint: reminder.fingerprint,
  });

  async function apply(on) {
    // Records that could not be read are not records that have gone.
    if (stash.storageFailure() === 'read') return { needsPermission: false };
    const wanted = on ? (await listAll()).flat() : [];
    const allowed = await notifier.canSchedule();
    const { schedule, cancel, dismiss } = planReminders({
      reminders: allowed ? wanted : [],
      pending: onlyReminders(await notifier.pendingNotifications()),
      shown: onlyReminders(await notifier.shownNotifications()),
      now: now(),
    });

    // Cancelling comes first, to stay under the phone's cap.
    await Promise.all([
      ...cancel.map((taskId) => notifier.cancelNotification(ID_PREFIX + taskId)),
      ...dismiss.map((taskId) => notifier.dismissNotification(ID_PREFIX + taskId)),
    ]);
    await Promise.all(
      schedule.map((one) => notifier.scheduleNotification(toNotification(one), one.at))
    );
    return { needsPermission: !allowed && wanted.some(({ at }) => at > now()) };
  }

  return {
    refresh({ on }) {
      const run = () => apply(on);
      return (queue = queue.then(run, run));
    },
    /** For when the time zone may have changed. */
    forgetTimes() {
      listAll = perProject(stash, remindersOf);
    },
  };
}
