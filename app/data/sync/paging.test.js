import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { isIntact } from '../../../core/records/seal.js';
import { MAX_EDITS } from '../../../core/sync/protocol.js';
import { aProject, aTask, editOf, push } from '../../../server/testing/records.js';
import { signUp } from '../../../server/testing/signUp.js';
import { startTestServer } from '../../../server/testing/startTestServer.js';
import { createMemoryStorage } from '../testing/memoryStorage.js';
import { createTestDevice, syncAll } from '../testing/testDevice.js';

const server = await startTestServer();
after(() => server.close());

async function newDeviceFor(taskCount) {
  const account = await signUp(server);
  const project = aProject();
  const tasks = Array.from({ length: taskCount }, () => aTask(project, { notes: 'Crêpe\n🧵' }));
  await push(account, [{ kind: 'project', record: project }]);
  const edits = tasks.map((record) => ({ kind: 'task', record }));
  while (edits.length > 0) await push(account, edits.splice(0, MAX_EDITS));
  return { account, tasks, device: await createTestDevice(server, account) };
}

test('a first sync asks for its later pages together, and for each only once', async () => {
  const { device } = await newDeviceFor(2500);
  const traffic = { asked: 0, travelling: 0, most: 0 };
  device.link = (send) => {
    traffic.asked += 1;
    traffic.most = Math.max(traffic.most, ++traffic.travelling);
    return send().finally(() => (traffic.travelling -= 1));
  };
  await syncAll(device);
  assert.deepEqual(traffic, { asked: 4, travelling: 0, most: 3 });
  assert.equal(device.stash.list('task').length, 2500);
});

test('edits that move the ends of the pages during a first sync lose nothing', async () => {
  const { account, tasks, device } = await newDeviceFor(2500);
  const untouched = tasks.filter((task, index) => index % 400 === 0);
  const renamed = [];
  device.link = async (send) => {
    const answer = await send();
    const task = untouched.shift();
    if (task) renamed.push(push(account, [editOf('task', task, { title: 'Renamed' })]));
    await Promise.all(renamed);
    return answer;
  };
  await syncAll(device);
  device.mend();
  await Promise.all(renamed);
  await syncAll(device);
  const titles = device.stash.list('task').map(({ title }) => title);
  assert.equal(titles.length, 2500);
  assert.equal(titles.filter((title) => title === 'Renamed').length, renamed.length);
});

test('an answer that is cut short moves no cursor', async () => {
  const { device } = await newDeviceFor(3);
  device.link = async (send) => (await send()).split('\n').slice(0, 2).join('\n');
  assert.equal(await device.syncNow(), false);
  device.mend();
  await syncAll(device);
  assert.equal(device.stash.list('task').length, 3);
});

test('what the server sealed is stored intact, and reads the same after a restart', async () => {
  const { account, device } = await newDeviceFor(3);
  await syncAll(device);
  const pulled = device.stash.list('task');
  for (const text of device.storage.shelf(account.id).values()) {
    assert.ok(isIntact(text), text);
  }
  await device.restart();
  assert.deepEqual(device.stash.list('task'), pulled);
});

test('a record that another tab finds damaged comes back to the tab that sent it', async () => {
  const { account, tasks } = await newDeviceFor(150);
  const texts = createMemoryStorage();
  const listeners = new Map();
  const read = async (name, keys) =>
    keys?.map((key) => [key, texts.shelf(name).get(key)]) ?? texts.read(name);
  const storage = { ...texts, read, watch: (name, listener) => listeners.set(name, listener) };
  const tab = await createTestDevice(server, account, { storage });
  await syncAll(tab);
  const { id } = tab.edit('task', tasks[0].id, { title: 'Sent from here' });
  await syncAll(tab);

  texts.shelf(account.id).set(`task/${id}`, '{broken');
  await createTestDevice(server, account, { storage: texts });
  listeners.get(account.id)([`task/${id}`, 'state']);
  await tab.stash.shelf().flush();
  assert.equal(tab.stash.get('task', id), undefined);
  await syncAll(tab);
  assert.equal(tab.stash.get('task', id).title, 'Sent from here');
});

async function assertChecksCosts(device) {
  await syncAll(device);
  assert.deepEqual(
    [device.stash.list('task').map(({ cost }) => cost), device.stash.notes()[0].reason],
    [['0'], 'damaged']
  );
}

test('a change that no longer matches its seal must pass its schema', async () => {
  const { device, tasks } = await newDeviceFor(2);
  for (const [index, cost] of ['"cost":"free",', ''].entries()) {
    await server.db
      .updateTable('record')
      .set({ body: sql`replace(body, '"cost":"0",', ${cost})` })
      .where('id', '=', tasks[index].id)
      .execute();
  }
  await assertChecksCosts(device);
});

test('so must every change from a server that has other schemas', async () => {
  const { device } = await newDeviceFor(2);
  device.link = async (send) =>
    (await send())
      .replace(/"edition":-?\d+/, '"edition":1')
      .replace('"cost":"0"', '"cost":"free"')
      .replace('"cost":"0",', '');
  await assertChecksCosts(device);
});
