import { randomUUID } from 'node:crypto';
import { createListeners } from './listeners';

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';
export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

const IOS_PENDING_LIMIT = 64;
const pending = new Map();
const responses = createListeners();
let lastResponse = null;
let permission = { status: 'undetermined', granted: false, canAskAgain: true };

export const getPermissionsAsync = jest.fn(async () => permission);
export const requestPermissionsAsync = jest.fn(
  async () => (permission = { status: 'granted', granted: true, canAskAgain: true })
);

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const dismissNotificationAsync = jest.fn(async () => {});
export const getPresentedNotificationsAsync = jest.fn(async () => []);

export const scheduleNotificationAsync = jest.fn(async (request) => {
  const identifier = request.identifier ?? randomUUID();
  // A null trigger shows the notification at once, so it is never pending.
  if (request.trigger) pending.set(identifier, { ...request, identifier });
  if (pending.size > IOS_PENDING_LIMIT) console.error('iOS would drop a pending notification.');
  return identifier;
});
export const getAllScheduledNotificationsAsync = async () => [...pending.values()];
export const cancelScheduledNotificationAsync = async (id) => void pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => pending.clear();

export const addNotificationResponseReceivedListener = responses.add;
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => void (lastResponse = null);

/** The user taps a notification. Before `renderApp()`, that is a cold start. */
export function tapNotification(request) {
  const notification = { date: Date.now(), request };
  lastResponse = { actionIdentifier: DEFAULT_ACTION_IDENTIFIER, notification };
  responses.emit(lastResponse);
}
