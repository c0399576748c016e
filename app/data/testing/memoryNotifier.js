/** Stands in for app/device/notifications.js. */
export function createMemoryNotifier() {
  const without = (list, id) => list.filter((one) => one.id !== id);
  const notifier = {
    allowed: true,
    pending: [],
    shown: [],
    canSchedule: async () => notifier.allowed,
    pendingNotifications: async () => notifier.pending,
    shownNotifications: async () => notifier.shown,
    cancelNotification: async (id) => (notifier.pending = without(notifier.pending, id)),
    dismissNotification: async (id) => (notifier.shown = without(notifier.shown, id)),
    async scheduleNotification(notification, at) {
      notifier.pending = [...without(notifier.pending, notification.id), { ...notification, at }];
      notifier.scheduledCount += 1;
    },
    scheduledCount: 0,
  };
  return notifier;
}
