import * as Notifications from 'expo-notifications';
import { t } from '../utils/i18n';

// A notification is `{ id, title, body, target, fingerprint }`, where `target` is the
// `{ screen, params }` that a tap opens. A second one with the same id replaces the first.

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android lets people silence each channel by itself. iOS has none, and ignores this.
const openChannel = (channel) =>
  Notifications.setNotificationChannelAsync(channel, {
    name: t(`reminders.channels.${channel}`),
    importance: Notifications.AndroidImportance.HIGH,
  });

async function post({ id, title, body, target, fingerprint }, trigger) {
  await openChannel(trigger.channelId);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: 'default', data: { target, fingerprint } },
    trigger,
  });
}

const summarize = ({ identifier, content }) => ({
  id: identifier,
  fingerprint: content.data?.fingerprint,
});

export async function askToNotify() {
  // Android 13 shows no prompt until a channel exists.
  await openChannel('reminders');
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const canSchedule = async () => (await Notifications.getPermissionsAsync()).granted;

export const showNotification = (notification) => post(notification, { channelId: 'friends' });

export const scheduleNotification = (notification, at) =>
  post(notification, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: at,
    channelId: 'reminders',
  });

export const pendingNotifications = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(summarize);

export const shownNotifications = async () =>
  (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => summarize(request));

export const cancelNotification = (id) => Notifications.cancelScheduledNotificationAsync(id);

export const dismissNotification = (id) => Notifications.dismissNotificationAsync(id);

/** Calls `onTap(target)` for each tap, beginning with the one that launched the app. */
export function watchNotifications({ onTap }) {
  function handle(response) {
    Notifications.clearLastNotificationResponse();
    const target = response.notification.request.content.data?.target;
    if (target) onTap(target);
  }

  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) handle(launchTap);
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
