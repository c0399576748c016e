import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assigneeIdOf } from '../../../core/collaborators.js';
import { aCrew } from '../../../server/testing/crew.js';
import { startTestServer } from '../../../server/testing/startTestServer.js';
import { createHttp, HttpError } from '../http.js';
import { createReminders } from '../reminders.js';
import { createMemoryNotifier } from '../testing/memoryNotifier.js';
import { createTestDevice, syncAll } from '../testing/testDevice.js';
import { createAnnouncer } from './announcer.js';
import { createInbox } from './inbox.js';
import { createMemoryPush, createServerPush } from './pushService.js';

const server = await startTestServer();
after(() => server.close());

const serverPushOf = ({ token }) =>
  createServerPush(createHttp({ baseUrl: server.url, token }), 'ios');

async function twoPhones() {
  const { owner, moth, project, task } = await aCrew(server);
  const [mine, theirs] = [
    await createTestDevice(server, owner),
    await createTestDevice(server, moth),
  ];
  await syncAll(mine, theirs);
  return { mine, theirs, projectId: project.record.id, taskId: task.record.id };
}

function announcerOn(device, push) {
  const announcer = createAnnouncer({ stash: device.stash, push });
  announcer.start();
  return announcer;
}

async function shownOn(device) {
  const shown = [];
  const describe = ({ title, more }) => ({ title, more });
  const hear = createInbox({ stash: device.stash, show: (one) => shown.push(one), describe });
  await syncAll(device);
  await Promise.all(device.notices.splice(0).map(hear));
  return shown;
}

async function remindersOn({ stash }) {
  const notifier = createMemoryNotifier();
  await createReminders({ stash, notifier, describe: () => ({}) }).refresh({ on: true });
  return notifier.pending.length;
}

test('an edit made offline is announced once it has synced, also after a restart', async () => {
  const { theirs, taskId } = await twoPhones();
  theirs.edit('task', taskId, { status: 'done' });
  await theirs.restart();
  const push = createMemoryPush();
  const announcer = announcerOn(theirs, push);
  await announcer.flush();
  assert.deepEqual(push.sent, []);

  await syncAll(theirs);
  await announcer.flush();
  assert.deepEqual(push.sent, [{ taskId, more: 0 }]);
});

test('an import makes one push, and private or pulled edits make none', async () => {
  const { mine, theirs, projectId } = await twoPhones();
  const [sender, reader] = [createMemoryPush(), createMemoryPush()];
  const announcers = [announcerOn(mine, sender), announcerOn(theirs, reader)];
  const secret = mine.save('project', { character: 'Surprise', currency: 'USD' });
  mine.save('task', { projectId: secret.id, title: 'Cape' });
  for (let n = 0; n < 200; n++) mine.save('task', { projectId, title: `Scale ${n}` });

  await syncAll(mine, theirs);
  await Promise.all(announcers.map(({ flush }) => flush()));
  assert.deepEqual(
    sender.sent.map(({ more }) => more),
    [199]
  );
  assert.deepEqual(reader.sent, []);
});

test('a phone that was closed shows one notification for a project, once', async () => {
  const { mine, theirs, projectId } = await twoPhones();
  await serverPushOf(theirs.account).register('their-phone');
  const announcer = announcerOn(mine, serverPushOf(mine.account));
  let last;
  for (const title of ['Boots', 'Staff', 'Cape']) {
    last = mine.save('task', { projectId, title });
    await syncAll(mine);
    await announcer.flush();
  }

  const target = { screen: 'TaskEdit', params: { taskId: last.id } };
  assert.deepEqual(await shownOn(theirs), [
    { id: `push:${projectId}`, title: 'Cape', more: 2, target },
  ]);
  await theirs.restart();
  assert.deepEqual(await shownOn(theirs), []);
});

test('a failed push is tried again, and stops nobody’s reminder', async () => {
  const { mine, theirs, taskId } = await twoPhones();
  const push = createMemoryPush();
  const broken = { notifyCollaborators: () => Promise.reject(new HttpError(503, 'server_error')) };
  const announcer = announcerOn(mine, broken);
  const due = { dueDate: '2099-02-14', reminderMinutesBefore: 0 };
  mine.edit('task', taskId, { ...due, assigneeId: theirs.account.id });
  await syncAll(mine, theirs);
  assert.equal(await announcer.flush(), false);
  assert.deepEqual([await remindersOn(mine), await remindersOn(theirs)], [1, 1]);

  broken.notifyCollaborators = push.notifyCollaborators;
  assert.equal(await announcer.flush(), true);
  assert.deepEqual(push.sent, [{ taskId, more: 0 }]);
});

test('when an assignee leaves, the task is nobody’s and its owner keeps the reminder', async () => {
  const { mine, theirs, projectId, taskId } = await twoPhones();
  const assigneeId = theirs.account.id;
  mine.edit('task', taskId, { dueDate: '2099-02-14', reminderMinutesBefore: 0, assigneeId });
  await syncAll(mine, theirs);
  await theirs.account.delete(`/projects/${projectId}/collaborators/${assigneeId}`);
  await syncAll(mine, theirs);

  const { stash } = mine;
  assert.equal(assigneeIdOf(stash.get('task', taskId), stash.get('project', projectId)), null);
  assert.deepEqual([await remindersOn(mine), await remindersOn(theirs)], [1, 0]);
});
