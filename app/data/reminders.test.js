import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { remindersOf } from '../../core/reminders.js';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { createReminders } from './reminders.js';
import { createStash } from './stash/createStash.js';
import { createMemoryNotifier } from './testing/memoryNotifier.js';
import { createMemoryStorage } from './testing/memoryStorage.js';
import { syncAll, twoDevices } from './testing/testDevice.js';

const DAY = 24 * 60;
const describe = ({ task }) => ({ title: task.title });

beforeEach(() => {
  process.env.TZ = 'America/New_York';
});

async function createPhone() {
  const storage = createMemoryStorage();
  const notifier = createMemoryNotifier();
  const project = { id: randomUUID(), character: 'Moon Archer', currency: 'USD' };
  let time = new Date('2027-01-10T17:00:00Z');
  const phone = {
    notifier,
    project,
    async launch() {
      const stash = createStash({ storage, now: () => time });
      await stash.open();
      phone.stash = stash;
      phone.reminders = createReminders({ stash, notifier, describe, now: () => time });
      await phone.refresh();
    },
    refresh: (on = true) => phone.reminders.refresh({ on }),
    async save(kind, record, deleted) {
      await phone.stash.save([{ kind, record, deleted }]).written;
      await phone.refresh();
      return phone.stash.get(kind, record.id);
    },
    addTask(dueDate, reminderMinutesBefore = 0) {
      const task = { id: randomUUID(), projectId: project.id, title: 'Hem the cape' };
      return phone.save('task', { ...task, dueDate, reminderMinutesBefore });
    },
    waitUntil(instant, { delivering = true } = {}) {
      time = new Date(instant);
      if (!delivering) return;
      notifier.shown.push(...notifier.pending.filter(({ at }) => at <= time));
      notifier.pending = notifier.pending.filter(({ at }) => at > time);
    },
    times: () => notifier.pending.map(({ at }) => new Date(at).toISOString()).sort(),
  };
  await phone.launch();
  await phone.save('project', project);
  return phone;
}

test('a reminder is at 09:00 less its offset, and opens its task', async () => {
  const phone = await createPhone();
  const task = await phone.addTask('2027-01-11', 90);
  await phone.addTask('2027-01-11', null);
  await phone.addTask('2027-01-10');
  assert.deepEqual(phone.times(), ['2027-01-11T12:30:00.000Z']);
  const { target } = phone.notifier.pending[0];
  assert.deepEqual(target, { screen: 'TaskEdit', params: { taskId: task.id } });
});

test('made in New York and reopened in Chicago, it fires at 09:00 in Chicago', async () => {
  const phone = await createPhone();
  await phone.addTask('2027-02-14');
  assert.deepEqual(phone.times(), ['2027-02-14T14:00:00.000Z']);
  process.env.TZ = 'America/Chicago';
  phone.reminders.forgetTimes();
  await phone.refresh();
  assert.deepEqual(phone.times(), ['2027-02-14T15:00:00.000Z']);
});

test('one day before a clock change is still 09:00', async () => {
  const phone = await createPhone();
  await phone.addTask('2027-03-14', DAY);
  assert.deepEqual(phone.times(), ['2027-03-13T14:00:00.000Z']);
});

test('of 90 reminders the soonest 60 are scheduled, and the rest follow later', async () => {
  const phone = await createPhone();
  const days = Array.from({ length: 90 }, (_, index) =>
    new Date(Date.UTC(2027, 3, 1 + index)).toISOString().slice(0, 10)
  );
  const scheduledDays = () => phone.times().map((time) => time.slice(0, 10));
  for (const day of [...days].reverse()) await phone.addTask(day);
  assert.deepEqual(scheduledDays(), days.slice(0, 60));

  phone.waitUntil('2027-04-30T20:00:00Z');
  await phone.refresh();
  assert.deepEqual(scheduledDays(), days.slice(30));
});

test('done, deleted and archived tasks lose their pending and shown reminders', async () => {
  const endings = [
    (phone, task) => phone.save('task', { ...task, status: 'done' }),
    (phone, task) => phone.save('task', task, true),
    (phone) => phone.save('project', { ...phone.project, archived: true }),
    (phone) => phone.save('project', phone.project, true),
  ];
  for (const end of endings) {
    const phone = await createPhone();
    const tasks = [await phone.addTask('2027-01-11'), await phone.addTask('2027-01-20')];
    phone.waitUntil('2027-01-11T15:00:00Z');
    await phone.refresh();
    assert.deepEqual([phone.notifier.shown.length, phone.notifier.pending.length], [1, 1]);
    for (const task of tasks) await end(phone, task);
    assert.deepEqual([phone.notifier.shown, phone.notifier.pending], [[], []]);
  }
});

async function twoSyncedPhones(context) {
  const server = await startTestServer();
  context.after(() => server.close());
  const { a, b, task } = await twoDevices(server);
  const notifier = createMemoryNotifier();
  async function syncAndRefresh(now) {
    await syncAll(a, b);
    const reminders = createReminders({
      stash: b.stash,
      notifier,
      describe,
      now: () => new Date(now),
    });
    await Promise.all([reminders.refresh({ on: true }), reminders.refresh({ on: true })]);
  }
  const remindOn = (dueDate, fields) =>
    a.save('task', {
      projectId: task.projectId,
      title: 'Hem',
      dueDate,
      reminderMinutesBefore: 0,
      ...fields,
    });
  return { a, b, notifier, remindOn, syncAndRefresh };
}

test('done on one device, a task loses its pending and shown reminders on the other', async (context) => {
  const { a, notifier, remindOn, syncAndRefresh } = await twoSyncedPhones(context);
  const tasks = [remindOn('2027-01-11'), remindOn('2027-01-20')];
  await syncAndRefresh('2027-01-10');
  notifier.shown.push(notifier.pending.shift());
  await syncAndRefresh('2027-01-12');
  assert.deepEqual([notifier.shown.length, notifier.pending.length], [1, 1]);

  for (const { id } of tasks) a.edit('task', id, { status: 'done' });
  await syncAndRefresh('2027-01-12');
  assert.deepEqual([notifier.shown, notifier.pending], [[], []]);
});

test('editing, syncing and relaunching five times leaves one reminder', async (context) => {
  const { a, b, notifier, remindOn, syncAndRefresh } = await twoSyncedPhones(context);
  const { id } = remindOn('2027-02-14');
  for (const round of [1, 2, 3, 4, 5]) {
    a.edit('task', id, { title: `Hem ${round}` });
    await syncAndRefresh('2027-01-10');
    await b.restart();
    await syncAndRefresh('2027-01-10');
  }
  assert.deepEqual(
    notifier.pending.map(({ title }) => title),
    ['Hem 5']
  );
  assert.equal(notifier.scheduledCount, 5);
});

test('a reminder that the phone is late with is left to fire', async () => {
  const phone = await createPhone();
  await phone.addTask('2027-01-11');
  phone.waitUntil('2027-01-11T14:20:00Z', { delivering: false });
  await phone.refresh();
  assert.deepEqual(phone.times(), ['2027-01-11T14:00:00.000Z']);
});

test('reminders follow the switch and the permission, and spare other notifications', async () => {
  const phone = await createPhone();
  phone.notifier.shown.push({ id: 'invitation' });
  phone.notifier.allowed = false;
  await phone.addTask('2027-02-14');
  assert.equal(phone.times().length, 0);
  assert.deepEqual(await phone.refresh(), { needsPermission: true });
  phone.notifier.allowed = true;
  await phone.refresh();
  assert.equal(phone.times().length, 1);
  await phone.refresh(false);
  assert.deepEqual([phone.times(), phone.notifier.shown], [[], [{ id: 'invitation' }]]);
});

test('an owner has every reminder, and a collaborator those assigned to them', () => {
  const tasks = [null, 'owner', 'friend'].map((assigneeId) => ({
    assigneeId,
    dueDate: '2027-02-14',
    reminderMinutesBefore: 0,
  }));
  const tasksFor = (userId) =>
    remindersOf({ ownerId: 'owner' }, tasks, userId).map(({ task }) => task);
  assert.deepEqual(tasksFor('owner'), tasks);
  assert.deepEqual(tasksFor('friend'), [tasks[2]]);
});
