import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { renewEpoch } from '../../../server/sync/epoch.js';
import { findRecord } from '../../../server/sync/records.js';
import { editOf, push } from '../../../server/testing/records.js';
import { startTestServer } from '../../../server/testing/startTestServer.js';
import { HttpError } from '../http.js';
import { keyOf } from '../stash/format.js';
import { syncAll, twoDevices, until } from '../testing/testDevice.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const server = await startTestServer();
after(() => server.close());

const stored = ({ id }) => findRecord(server.db, 'task', id);
const reaches = (device, phase) => until(device, () => device.engine.status().phase === phase);

const refusePushes = (send, { body }) =>
  body ? Promise.reject(new HttpError(0, 'offline')) : send();

/** As if the server had gone back to a backup from before the account's first record. */
async function loseEverything(account) {
  await server.db.deleteFrom('record').where('ownerId', '=', account.id).execute();
  await renewEpoch(server.db);
}

/** Starts a device's engine, and returns the list that its requests' methods are added to. */
function start(t, device, link = (send) => send()) {
  const methods = [];
  device.link = (send, request) => {
    methods.push(request.method);
    return link(send, request);
  };
  t.after(device.engine.stop);
  device.engine.start();
  return methods;
}

test('a signal that lasts for one request carries the edits, and a pull follows', async (t) => {
  const { a, b, project, task } = await twoDevices(server);
  a.edit('task', task.id, { title: 'From the queue line' });
  const theirs = b.save('task', { projectId: project.id, title: 'Staff' });
  await b.syncNow();
  const methods = start(t, a);
  await until(a, () => a.stash.get('task', theirs.id) && a.engine.status().phase === 'saved');
  assert.equal(methods[0], 'post');
  assert.equal((await stored(task)).title, 'From the queue line');
});

test('a push that hangs does not hold up the pull, and is noted in storage', async (t) => {
  const { a, b, project, task } = await twoDevices(server);
  const { updatedAt } = a.edit('task', task.id, { title: 'Stuck' });
  const theirs = b.save('task', { projectId: project.id, title: 'Staff' });
  await b.syncNow();
  start(t, a, (send, { method }) => (method === 'post' ? new Promise(() => {}) : send()));
  await until(a, () => a.stash.get('task', theirs.id));

  const markInStorage = () =>
    JSON.parse(a.storage.shelf(a.account.id).get(keyOf('task', task.id))).unsent.sentUpdatedAt;
  while (!markInStorage()) await new Promise((resolve) => setTimeout(resolve, 20));
  assert.equal(markInStorage(), updatedAt);
});

test('after its clock was set ahead, a device asks the time before it sends', async (t) => {
  const { a, task } = await twoDevices(server);
  a.clockError = HOUR;
  a.edit('task', task.id, { title: 'From the future' });
  const methods = start(t, a);
  await reaches(a, 'saved');
  assert.equal(methods[0], 'get');
  const { title, updatedAt } = await stored(task);
  assert.equal(title, 'From the future');
  assert.ok(Date.parse(updatedAt) - server.clock.now() < HOUR / 2);
});

test('with no signal, edits are sent once and then wait for a pull to get through', async (t) => {
  const { a, task } = await twoDevices(server);
  a.edit('task', task.id, { title: 'In the basement' });
  let refusalsLeft = 4;
  const methods = start(t, a, (send) =>
    refusalsLeft-- > 0 ? Promise.reject(new HttpError(0, 'offline')) : send()
  );
  await reaches(a, 'saved');
  assert.deepEqual(methods.slice(0, 5), ['post', 'get', 'get', 'get', 'get']);
  assert.equal((await stored(task)).title, 'In the basement');
});

test('an edit to a project that a restore has lost is kept, and goes up with it', async (t) => {
  const { a, task } = await twoDevices(server);
  a.edit('task', task.id, { title: 'After the backup' });
  await loseEverything(a.account);
  const methods = start(t, a);
  await reaches(a, 'saved');
  assert.equal(methods[0], 'post');
  assert.deepEqual([(await stored(task))?.title, a.stash.notes()], ['After the backup', []]);
});

test('an edit that failed to leave still goes as its changed fields', async () => {
  const { a, task } = await twoDevices(server);
  a.edit('task', task.id, { title: 'Small' });
  a.link = refusePushes;
  await a.syncNow();
  const partial = [];
  a.link = (send, { body }) => {
    if (body) partial.push(body.edits[0].partial);
    return send();
  };
  await syncAll(a);
  assert.deepEqual(partial, [true]);
});

test('what a device offers a restored server can lose without a note', async (t) => {
  const { a, b, task } = await twoDevices(server);
  b.edit('task', task.id, { title: 'Made on what A holds' });
  await syncAll(b);
  await loseEverything(a.account);
  a.link = refusePushes;
  await a.syncNow();
  await syncAll(b);
  start(t, a);
  await reaches(a, 'saved');
  assert.deepEqual(
    [a.stash.get('task', task.id).title, a.stash.notes()],
    ['Made on what A holds', []]
  );
});

test('a version that was on its way when the engine stopped never beats the next', async () => {
  const { a, task } = await twoDevices(server);
  const updatedAt = new Date(server.clock.now().getTime() + HOUR).toISOString();
  await push(a.account, [editOf('task', task, { updatedAt })]);
  await syncAll(a);
  a.edit('task', task.id, { title: 'Z, which would win a tie' });
  a.link = (send, { body }) => send().finally(() => body && a.engine.stop());
  await a.syncNow();
  a.mend();
  await a.restart();
  a.edit('task', task.id, { title: 'A later title' });
  await syncAll(a);
  assert.deepEqual([(await stored(task)).title, a.stash.notes()], ['A later title', []]);
});

test('an answer that is read ten minutes late does not set the clock back', async () => {
  const { a, b, task } = await twoDevices(server);
  a.link = async (send) => {
    a.mend();
    const page = await send();
    server.clock.advance(5 * MINUTE);
    b.edit('task', task.id, { title: 'Earlier' });
    await syncAll(b);
    server.clock.advance(5 * MINUTE);
    a.edit('task', task.id, { title: 'Later' });
    return page;
  };
  await syncAll(a);
  assert.equal((await stored(task)).title, 'Later');
});
