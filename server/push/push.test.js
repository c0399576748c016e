import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { aCrew } from '../testing/crew.js';
import { changed, pushEdits } from '../testing/edits.js';
import { pull } from '../testing/records.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { MAX_DEVICES } from './devices.js';
import { SENDS_PER_MINUTE } from './routes.js';

const server = await startTestServer();
after(() => server.close());

const register = (account, token = account.id) =>
  account.post('/push/register', { token, platform: 'android' });
const send = (account, task) => account.post('/push/send', { taskId: task.record.id });
const notified = async (account, task) => (await send(account, task)).body.notified;
const pushesIn = ({ notices }) => notices.filter(({ type }) => type === 'task');

async function registeredCrew() {
  const crew = await aCrew(server);
  for (const account of [crew.owner, crew.moth, crew.fern]) await register(account);
  return crew;
}

test('a push reaches a waiting device and a closed one, and never its sender', async () => {
  const { owner, moth, fern, project, task } = await registeredCrew();
  await pushEdits(moth, changed(task, { assigneeId: fern.id }));
  const [running, closed, sender] = [await pull(owner), await pull(fern), await pull(moth)];

  const waiting = owner.get(`/sync?since=${running.cursor}&wait=25`);
  assert.equal(await notified(moth, task), 2);
  const notice = {
    type: 'task',
    projectId: project.record.id,
    taskId: task.record.id,
    title: 'Wig',
    senderName: 'Moth',
    more: 0,
  };
  assert.deepEqual(pushesIn((await waiting).body), [{ ...notice, change: 'changed' }]);
  const later = await pull(fern, closed.cursor);
  assert.deepEqual(pushesIn(later), [{ ...notice, change: 'yours' }]);
  assert.deepEqual(pushesIn(await pull(fern, later.cursor)), []);
  assert.deepEqual(pushesIn(await pull(moth, sender.cursor)), []);
});

test('only its author announces an edit, and only once', async () => {
  const { owner, moth, task } = await registeredCrew();
  assert.equal(await notified(moth, task), 0);
  assert.deepEqual([await notified(owner, task), await notified(owner, task)], [2, 0]);
  await pushEdits(owner, changed(task, { status: 'done' }));
  assert.equal(await notified(owner, task), 2);
});

test('nothing crosses a block, or comes from someone who was removed', async () => {
  const { owner, moth, fern, task } = await registeredCrew();
  await fern.put(`/blocks/${moth.id}`);
  await pushEdits(moth, changed(task));
  assert.equal(await notified(moth, task), 1);

  await pushEdits(moth, changed(task));
  await owner.delete(`/friends/${moth.id}`);
  assert.equal((await send(moth, task)).status, 404);
});

test('a device is registered to the account that used it last', async () => {
  const { owner, moth, task } = await aCrew(server);
  await register(moth, 'one-phone');
  assert.equal(await notified(owner, task), 1);
  await register(await signUp(server), 'one-phone');
  await pushEdits(owner, changed(task));
  assert.equal(await notified(owner, task), 0);
});

test('devices and sends are limited', async () => {
  const { owner, task } = await aCrew(server);
  for (let n = 0; n <= MAX_DEVICES; n++) await register(owner, `phone-${n}`);
  const devices = server.db.selectFrom('deviceToken').selectAll().where('userId', '=', owner.id);
  assert.equal((await devices.execute()).length, MAX_DEVICES);

  for (let n = 0; n < SENDS_PER_MINUTE; n++) assert.equal((await send(owner, task)).status, 200);
  assert.equal((await send(owner, task)).status, 429);
});
