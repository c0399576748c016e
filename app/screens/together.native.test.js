import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { setBackgroundCheck } from '../device/backgroundCheck';
import { createServerPush } from '../data/push/pushService';
import { navigationRef } from '../navigation/navigationRef';
import { registerDevice } from '../store/push';
import { openSession, startSession } from '../store/session';
import { syncNow } from '../store/sync';
import { createAccount } from '../testing/accounts';
import { renderApp } from '../testing/renderApp';
import { tapNotification } from '../testing/standIns/notifications';

// Read now, since the task must be defined by merely loading its module.
const [[taskName, runBackgroundTask]] = TaskManager.defineTask.mock.calls;

async function save({ http }, kind, fields) {
  const record = { id: randomUUID(), updatedAt: new Date().toISOString(), ...fields };
  await http.post('/sync', { edits: [{ kind, record }] });
  return record;
}

async function shareProject(owner, friend) {
  await owner.http.post('/billing/purchases', { store: 'test', receipt: `yearly.${randomUUID()}` });
  await owner.http.post('/friends/requests', { userId: friend.user.id });
  await friend.http.post('/friends/requests', { userId: owner.user.id });
  const project = await save(owner, 'project', { character: 'Moon Archer', currency: 'USD' });
  await owner.http.post(`/projects/${project.id}/collaborators`, { userIds: [friend.user.id] });
  return project;
}

const posted = (channelId) =>
  Notifications.scheduleNotificationAsync.mock.calls
    .map(([request]) => request)
    .filter(({ trigger }) => trigger.channelId === channelId);

test('a closed app shows a push once and schedules the reminder, and a tap opens the task', async () => {
  const [owner, me] = [await createAccount(), await createAccount()];
  const project = await shareProject(owner, me);
  await openSession();
  await startSession(me);
  await Notifications.requestPermissionsAsync();
  await registerDevice();
  await syncNow();

  const task = await save(owner, 'task', {
    projectId: project.id,
    title: 'Crescent bow',
    assigneeId: me.user.id,
    dueDate: '2099-02-14',
    reminderMinutesBefore: 0,
  });
  await createServerPush(owner.http, Platform.OS).notifyCollaborators(task.id);
  expect(await runBackgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  await runBackgroundTask();
  expect(posted('friends').map(({ content }) => content.body)).toEqual([
    `Moon Archer · assigned to you, updated by ${owner.user.displayName}`,
  ]);
  expect(posted('reminders').map(({ trigger }) => trigger.date)).toEqual([
    new Date(2099, 1, 14, 9).getTime(),
  ]);

  tapNotification(posted('friends')[0]);
  await renderApp();
  expect(await screen.findByDisplayValue('Crescent bow')).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: owner.user.displayName })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'Me' })).toBeChecked();
  await waitFor(() =>
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 })
  );

  act(() => navigationRef.navigate('Collaborators', { projectId: project.id }));
  expect(await screen.findByText(`Owner · @${owner.user.username}`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Leave project' })).toBeOnTheScreen();
});

test('nothing is registered where background tasks are restricted, as in Expo Go', async () => {
  BackgroundTask.registerTaskAsync.mockClear();
  BackgroundTask.getStatusAsync.mockResolvedValueOnce(
    BackgroundTask.BackgroundTaskStatus.Restricted
  );
  await setBackgroundCheck(true);
  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});
