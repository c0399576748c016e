import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { readAmount } from '../../../core/money/readAmount.js';
import { grantAccess, revokeAccess } from '../../../server/sync/members.js';
import { findRecord } from '../../../server/sync/records.js';
import { signUp } from '../../../server/testing/signUp.js';
import { startTestServer } from '../../../server/testing/startTestServer.js';
import {
  createTestDevice,
  loseAnswers,
  syncAll,
  twoDevices,
  until,
} from '../testing/testDevice.js';
import { canRestore, restoreNote } from './notSaved.js';

const HOUR = 60 * 60 * 1000;

const server = await startTestServer();
after(() => server.close());

const aMinuteLater = () => server.clock.advance(60_000);
const notesOn = (device) =>
  device.stash.notes().map(({ reason, record }) => [reason, record.title]);

test('19.15 is 19.15 after typing, saving, editing and syncing', async () => {
  const { a, b, task } = await twoDevices(server);
  const { amount } = readAmount('19.15', { currency: 'USD', locale: 'en-US' });
  a.edit('task', task.id, { cost: amount });
  await a.restart();
  a.edit('task', task.id, { title: 'Lace front' });
  await syncAll(a, b);
  const stored = await findRecord(server.db, 'task', task.id);
  const copies = [a.stash.get('task', task.id), stored, b.stash.get('task', task.id)];
  assert.deepEqual(
    copies.map(({ cost }) => cost),
    ['19.15', '19.15', '19.15']
  );
});

for (const first of ['a', 'b']) {
  test(`A renames, then B ticks: B wins and the rename is offered back (${first} syncs first)`, async () => {
    const { a, b, task } = await twoDevices(server);
    a.edit('task', task.id, { title: 'Renamed' });
    aMinuteLater();
    b.edit('task', task.id, { status: 'done' });
    await (first === 'a' ? syncAll(a, b, a) : syncAll(b, a));
    const { title, status } = a.stash.get('task', task.id);
    assert.deepEqual([title, status], ['Wig', 'done']);
    assert.deepEqual(notesOn(a), [['replaced', 'Renamed']]);

    restoreNote(a.stash, a.stash.notes()[0], randomUUID);
    await syncAll(a, b, a);
    assert.equal(b.stash.get('task', task.id).title, 'Renamed');
    assert.deepEqual(notesOn(a), []);
  });
}

test('deleted offline, then restarted: gone everywhere, and stays gone', async () => {
  const { a, b, task } = await twoDevices(server);
  a.save('task', task, true);
  await a.restart();
  await syncAll(a, b);
  await b.restart();
  const fresh = await createTestDevice(server, a.account);
  await syncAll(b, a, fresh);
  for (const device of [a, b, fresh]) assert.deepEqual(device.stash.list('task'), []);
});

test('A’s clock is an hour fast and sets 10; B syncs, then sets 12: 12 everywhere', async () => {
  const { a, b, task } = await twoDevices(server);
  a.clockError = HOUR;
  a.edit('task', task.id, { cost: '10' });
  await syncAll(a, b);
  b.edit('task', task.id, { cost: '12' });
  await syncAll(b, a);
  for (const device of [a, b]) assert.equal(device.stash.get('task', task.id).cost, '12');
  assert.deepEqual([notesOn(a), notesOn(b)], [[], []]);
});

test('a wrong clock is corrected, so the edit that was really later wins', async () => {
  for (const clockError of [HOUR, -HOUR]) {
    const { a, b, task } = await twoDevices(server);
    const [earlier, later] = clockError > 0 ? [a, b] : [b, a];
    a.clockError = clockError;
    await a.syncNow();
    earlier.edit('task', task.id, { cost: '10' });
    aMinuteLater();
    later.edit('task', task.id, { cost: '12' });
    await syncAll(a, b, a);
    assert.equal(a.stash.get('task', task.id).cost, '12');
  }
});

test('an acknowledgement clears only the version that was sent', async () => {
  const { a, b, task } = await twoDevices(server);
  a.edit('task', task.id, { title: 'Sent' });
  a.link = async (send, { method }) => {
    const answer = await send();
    if (method === 'post') {
      a.mend();
      a.edit('task', task.id, { title: 'Typed meanwhile' });
    }
    return answer;
  };
  await syncAll(a, b);
  assert.equal(b.stash.get('task', task.id).title, 'Typed meanwhile');
});

test('a lost answer does not put a device in conflict with itself', async () => {
  const { a, task } = await twoDevices(server);
  a.edit('task', task.id, { title: 'First' });
  a.link = loseAnswers;
  assert.equal(await a.syncNow(), false);
  a.edit('task', task.id, { title: 'Second' });
  a.mend();
  await a.restart();
  await syncAll(a, a);
  assert.deepEqual([a.stash.get('task', task.id).title, notesOn(a)], ['Second', []]);
});

test('a form that was open during a pull does not silently replace what came', async () => {
  const { a, b, task } = await twoDevices(server);
  b.edit('task', task.id, { title: 'From B' });
  await syncAll(b, a);
  a.save('task', { ...task, notes: 'Typed in the open form' });
  await syncAll(a, b);
  assert.deepEqual(notesOn(b), [['replaced', 'From B']]);
});

for (const first of ['deletion', 'edit']) {
  test(`an edit to a project deleted elsewhere comes back with it (${first} first)`, async () => {
    const { a, b, project, task } = await twoDevices(server);
    a.save('task', { projectId: project.id, title: 'Staff' });
    await syncAll(a, b);
    a.save('project', project, true);
    b.edit('task', task.id, { title: 'Styled wig' });
    await (first === 'edit' ? syncAll(b, a, b) : syncAll(a, b));
    assert.deepEqual(b.stash.list('task'), []);
    assert.deepEqual(
      notesOn(b).map(([, title]) => title),
      ['Styled wig']
    );

    restoreNote(b.stash, b.stash.notes()[0], randomUUID);
    await syncAll(b, a);
    const titles = a.stash.tasksOf(project.id).map(({ title }) => title);
    assert.deepEqual(titles.sort(), ['Staff', 'Styled wig']);
  });
}

test('a collaborator who loses access while offline keeps what they typed', async () => {
  const { a, project, task } = await twoDevices(server);
  const friend = await friendOn(a, project);
  const membership = { ownerId: a.account.id, projectId: project.id, userId: friend.account.id };
  friend.edit('task', task.id, { title: 'Edited' });
  friend.save('task', { projectId: project.id, title: 'Added' });
  await server.db.transaction().execute((trx) => revokeAccess(trx, membership));
  await syncAll(friend, a);

  assert.deepEqual(friend.stash.list('project'), []);
  assert.deepEqual(notesOn(friend), [
    ['refused', 'Edited'],
    ['refused', 'Added'],
  ]);
  assert.equal(canRestore(friend.stash, friend.stash.notes()[0]), false);
  assert.deepEqual(
    a.stash.list('task').map(({ title }) => title),
    ['Wig']
  );
});

async function friendOn(owner, project) {
  const friend = await createTestDevice(server, await signUp(server));
  const ids = { ownerId: owner.account.id, projectId: project.id, userId: friend.account.id };
  await server.db.transaction().execute((trx) => grantAccess(trx, ids));
  await syncAll(friend);
  return friend;
}

const answersLostAfter = (meanwhile) => (send, request) =>
  loseAnswers(() => send().finally(() => request.body && meanwhile()), request);

test('a refused deletion is reported, though its task was never known to be stored', async () => {
  const { a, project } = await twoDevices(server);
  const friend = await friendOn(a, project);
  const task = friend.save('task', { projectId: project.id, title: 'Staff' });
  friend.link = loseAnswers;
  await friend.syncNow();
  friend.mend();
  friend.save('task', task, true);
  friend.engine.start();
  await until(friend, () => friend.engine.status().phase === 'saved');
  friend.engine.stop();
  assert.deepEqual(notesOn(friend), [['refused', 'Staff']]);
});

test('a refusal takes a device back to what is stored, though it missed that answer', async () => {
  const { a, project: shared } = await twoDevices(server);
  const friend = await friendOn(a, shared);
  const own = friend.save('project', { character: 'Fern', currency: 'USD' });
  const task = friend.save('task', { projectId: own.id, title: 'First' });
  await syncAll(friend);

  friend.edit('task', task.id, { title: 'Second' });
  // A pull passes over the edit while its answer is on the way.
  friend.link = answersLostAfter(async () => {
    const { cursor } = friend.stash.shelf().state();
    friend.syncNow();
    await until(friend, () => friend.stash.shelf().state().cursor !== cursor);
    friend.mend();
    friend.edit('task', task.id, { projectId: shared.id });
  });
  await friend.syncNow();
  await syncAll(friend);
  assert.deepEqual(friend.stash.get('task', task.id), await findRecord(server.db, 'task', task.id));
  assert.equal(friend.stash.get('task', task.id).title, 'Second');
});

test('a refused project is restored together with its tasks', async () => {
  const { project } = await twoDevices(server);
  const other = await createTestDevice(server, await signUp(server));
  other.save('project', { id: project.id, character: 'Same id', currency: 'USD' });
  other.save('task', { projectId: project.id, title: 'Cape' });
  await other.syncNow();
  restoreNote(
    other.stash,
    other.stash.notes().find(({ kind }) => kind === 'project'),
    randomUUID
  );
  await other.syncNow();
  const [copy] = other.stash.list('project');
  assert.deepEqual([other.stash.tasksOf(copy.id)[0].title, notesOn(other)], ['Cape', []]);
});

test('an edit travels as its changed fields, and whole when the task has moved on', async () => {
  const { a, b, task } = await twoDevices(server);
  const sent = [];
  b.link = (send, { body }) => {
    if (body) sent.push(body.edits[0].record);
    return send();
  };
  b.edit('task', task.id, { cost: '10' });
  await syncAll(b, a);
  assert.deepEqual(Object.keys(sent.pop()), ['id', 'updatedAt', 'cost']);
  assert.deepEqual(a.stash.get('task', task.id), b.stash.get('task', task.id));

  a.edit('task', task.id, { title: 'Long wig' });
  aMinuteLater();
  const later = b.edit('task', task.id, { cost: '12' });
  // A's edit arrives between B's pull and B's push.
  b.link = async (send, { body }) => {
    if (body) await syncAll(a);
    return send();
  };
  await syncAll(b, a);
  assert.deepEqual(a.stash.get('task', task.id), later);
  assert.deepEqual(notesOn(a), [['replaced', 'Long wig']]);
});
