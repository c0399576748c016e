import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { renewEpoch } from '../../../server/sync/epoch.js';
import { sendNotice } from '../../../server/sync/notices.js';
import { listRecords } from '../../../server/sync/records.js';
import { signInAgain, signUp } from '../../../server/testing/signUp.js';
import { startTestServer } from '../../../server/testing/startTestServer.js';
import { HttpError } from '../http.js';
import {
  createTestDevice,
  loseAnswers,
  syncAll,
  twoDevices,
  until,
} from '../testing/testDevice.js';
import { listNotSaved } from './notSaved.js';
import { retryRefusedUploads } from './uploader.js';

const server = await startTestServer();
after(() => server.close());

const create = { width: 64, height: 64, channels: 3, background: 'orange' };
const PHOTO = await sharp({ create }).jpeg().toBuffer();

function addPhoto(device) {
  const key = randomUUID();
  device.images.set(key, PHOTO);
  return key;
}
const addProject = (device, fields) =>
  device.save('project', { character: 'Fern', currency: 'USD', ...fields });
const isOnServer = async (account, key) => (await account.get(`/media/${key}`)).status === 200;

test('running devices pass an edit on, and pick up again after a break', async (t) => {
  const { a, b, task } = await twoDevices(server);
  const arrives = (title) => until(b, () => b.stash.get('task', task.id).title === title);
  for (const { engine } of [a, b]) {
    engine.start();
    t.after(engine.stop);
  }
  a.edit('task', task.id, { title: 'Live' });
  await arrives('Live');

  a.link = () => Promise.reject(new HttpError(0, 'offline'));
  a.edit('task', task.id, { title: 'After the tunnel' });
  await until(a, () => a.engine.status().phase === 'offline');
  a.mend();
  await arrives('After the tunnel');
  await until(a, () => a.engine.status().phase === 'saved');
});

test('a guest with 3 projects joins an account with 9, twice over: 12 kept, none doubled', async () => {
  const account = await signUp(server);
  const tablet = await createTestDevice(server, account);
  for (let count = 0; count < 9; count++) addProject(tablet);
  await tablet.syncNow();
  const phone = await createTestDevice(server, null);
  const covers = [1, 2, 3].map(() => addProject(phone, { coverKey: addPhoto(phone) }));
  for (const { id } of covers) phone.save('task', { projectId: id, title: 'Wig' });

  await phone.signIn(account);
  assert.equal(phone.engine.status().waiting, 9);
  phone.link = loseAnswers;
  await phone.syncNow();
  phone.mend();
  await phone.restart();
  await syncAll(phone, tablet);

  for (const { stash } of [phone, tablet]) {
    const active = stash.list('project').filter(({ archived }) => !archived);
    assert.deepEqual(
      [stash.list('project').length, active.length, stash.list('task').length],
      [12, 10, 3]
    );
  }
  assert.deepEqual(
    phone.stash.notes().map(({ reason }) => reason),
    ['archived', 'archived']
  );
  for (const { coverKey } of covers) assert.ok(await isOnServer(account, coverKey));
  assert.equal(phone.storage.shelf('guest').size, 0);
});

test('A queues an edit and gets 401; B signs in: nothing of A’s is shown or uploaded', async () => {
  const { a: device, task } = await twoDevices(server);
  const first = device.account;
  device.edit('task', task.id, { title: 'Private' });
  await first.post('/auth/sign-out');
  assert.equal(await device.syncNow(), false);

  const second = await signUp(server);
  const signingIn = device.signIn(second);
  assert.deepEqual(device.stash.list('task'), []);
  await signingIn;
  await syncAll(device);
  assert.deepEqual([device.stash.list('project'), device.stash.notes()], [[], []]);
  assert.deepEqual(await listRecords(server.db, second.id, 'task'), []);

  await device.signIn(await signInAgain(server, first.id));
  await syncAll(device);
  assert.equal((await listRecords(server.db, first.id, 'task'))[0].title, 'Private');
});

test('408, 429, 5xx and another server’s 404 keep the queue', async () => {
  const { a, task } = await twoDevices(server);
  a.edit('task', task.id, { title: 'Kept' });
  for (const [status, body] of [
    [408, {}],
    [429, {}],
    [503, {}],
    [404, null],
    [400, null],
  ]) {
    const error = new HttpError(status, 'server_error', 'No', body);
    a.link = (send, { method }) => (method === 'post' ? Promise.reject(error) : send());
    assert.equal(await a.syncNow(), false);
    assert.deepEqual([a.engine.status().waiting, a.stash.notes()], [1, []]);
  }
});

test('an edit that gets its whole request refused is set aside, and the rest go on', async () => {
  const { a, b, project } = await twoDevices(server);
  for (let index = 0; index < 40; index++) {
    a.save('task', { projectId: project.id, title: index === 17 ? 'Blocked' : 'Good' });
  }
  const tooLarge = new HttpError(413, 'server_error');
  a.link = (send, { body }) =>
    JSON.stringify(body)?.includes('Blocked') ? Promise.reject(tooLarge) : send();
  await syncAll(a, b);
  assert.equal(b.stash.list('task').length, 40);
  assert.deepEqual(
    a.stash.notes().map(({ record }) => record.title),
    ['Blocked']
  );
});

test('a browser, which packs a large push itself, has it stored', async () => {
  const { account } = (await twoDevices(server)).a;
  const browser = await createTestDevice(server, account, { networking: {} });
  const { id: projectId } = addProject(browser);
  for (let index = 0; index < 40; index++) browser.save('task', { projectId, title: 'Perücke' });
  await syncAll(browser);
  const tasks = await listRecords(server.db, account.id, 'task');
  assert.equal(tasks.filter(({ title }) => title === 'Perücke').length, 40);
});

test('an image over the quota stays on the device, and goes up once there is room', async () => {
  const account = await signUp(server, { storageUsedBytes: 500_000_000 });
  const device = await createTestDevice(server, account);
  const { coverKey } = addProject(device, { coverKey: addPhoto(device) });
  await syncAll(device);
  await device.restart();
  assert.deepEqual(
    listNotSaved(device.stash).map(({ refusal }) => refusal.code),
    ['quota']
  );
  assert.ok((await device.stash.imageKeysInUse()).has(coverKey));

  await server.db
    .updateTable('user')
    .set({ storageUsedBytes: 0 })
    .where('id', '=', account.id)
    .execute();
  retryRefusedUploads(device.stash.shelf());
  await syncAll(device);
  assert.deepEqual([await isOnServer(account, coverKey), listNotSaved(device.stash)], [true, []]);
});

test('a notice waits for a closed app’s next check, and is heard once', async () => {
  const a = await createTestDevice(server, await signUp(server));
  await syncAll(a);
  const notice = { type: 'stale', topics: ['friends'] };
  await server.db.transaction().execute((trx) => sendNotice(trx, [a.account.id], notice));
  for (let check = 0; check < 2; check++) {
    await a.restart();
    await syncAll(a);
  }
  assert.deepEqual(a.notices, [notice]);
});

test('a damaged record comes back from the server', async () => {
  const { a, task } = await twoDevices(server);
  a.storage.shelf(a.account.id).set(`task/${task.id}`, '{"v":1,"kind":"ta');
  await a.restart();
  await syncAll(a);
  assert.equal(a.stash.get('task', task.id).title, 'Wig');
  assert.deepEqual(
    a.stash.notes().map(({ reason }) => reason),
    ['damaged']
  );
});

test('after a restore, a device that had synced past the backup puts back what was lost', async () => {
  const { a, b, project, task } = await twoDevices(server);
  const backup = new Map();
  for (const table of ['record', 'syncLock']) {
    backup.set(table, await server.db.selectFrom(table).selectAll().execute());
  }
  a.edit('task', task.id, { title: 'After the backup' });
  a.save('task', { projectId: project.id, title: 'Staff' });
  await syncAll(a);
  for (const [table, rows] of backup) {
    await server.db.deleteFrom(table).execute();
    await server.db.insertInto(table).values(rows).execute();
  }
  await renewEpoch(server.db);

  await syncAll(b, a, b);
  assert.deepEqual(
    b.stash
      .list('task')
      .map(({ title }) => title)
      .sort(),
    ['After the backup', 'Staff']
  );
  assert.deepEqual([a.stash.notes(), b.stash.notes()], [[], []]);
});
