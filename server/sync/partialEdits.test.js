import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { taskSchema } from '../../core/records/schemas.js';
import { SEND_WHOLE } from '../../core/sync/partialEdits.js';
import { aProject, aTask, editOf, nextStamp, push } from '../testing/records.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { findRecord } from './records.js';

const server = await startTestServer();
after(() => server.close());

const partOf = ({ id, updatedAt }, changes) =>
  editOf('task', { id, updatedAt }, changes, { partial: true });
const statusOf = async (account, edit) => (await push(account, [edit]))[0].status;
const stored = ({ id }) => findRecord(server.db, 'task', id);

async function accountWithTask() {
  const account = await signUp(server);
  const [project, spare] = [aProject(), aProject()];
  const task = aTask(project, { notes: 'Heat-safe', cost: '19.15' });
  await push(account, [
    { kind: 'project', record: project },
    { kind: 'project', record: spare },
    { kind: 'task', record: task },
  ]);
  return { account, spare, task };
}

test('a partial edit changes its fields, keeps the others, and is stored once', async () => {
  const { account, task } = await accountWithTask();
  const before = await stored(task);
  const edit = partOf(task, { title: ' Long wig ', unknown: true });
  assert.equal(await statusOf(account, edit), 200);
  assert.equal(await statusOf(account, edit), SEND_WHOLE);
  const { updatedAt } = edit.record;
  assert.deepEqual(await stored(task), { ...before, title: 'Long wig', updatedAt });
});

test('a partial edit that is invalid, moves its task or is a stranger’s changes nothing', async () => {
  const { account, spare, task } = await accountWithTask();
  const before = await stored(task);
  for (const [sender, edit] of [
    [account, partOf(task, { projectId: spare.id })],
    [account, partOf(aTask(spare), { title: 'Never stored' })],
    [account, partOf({ ...task, updatedAt: nextStamp() }, { title: 'On another version' })],
    [await signUp(server), partOf(task, { title: 'Mine now' })],
  ]) {
    assert.equal(await statusOf(sender, edit), SEND_WHOLE);
  }
  for (const invalid of [{ cost: 'lots' }, { title: null }, { notes: null }, { updatedAt: null }]) {
    assert.equal(await statusOf(account, partOf(task, invalid)), 400);
  }
  assert.equal(await statusOf(account, { ...partOf(spare), kind: 'project' }), 400);
  assert.equal(await statusOf(account, { ...partOf(task), deleted: true }), 400);
  assert.deepEqual(await stored(task), before);
});

test('a task has no rule across its fields, which a partial edit would get past', () => {
  assert.deepEqual([taskSchema.def.type, taskSchema.def.checks ?? []], ['object', []]);
});

test('a partial edit is not joined to a task that was stored under other schemas', async () => {
  const { account, task } = await accountWithTask();
  const body = JSON.stringify({ kind: 'task', record: task });
  await server.db.updateTable('record').set({ body }).where('id', '=', task.id).execute();
  assert.equal(await statusOf(account, partOf(task, { cost: '5' })), SEND_WHOLE);
});

test('a partial edit is not joined to a deletion, or to the winner of a tie', async () => {
  const { account, task } = await accountWithTask();
  await push(account, [{ kind: 'task', record: { ...task, title: 'Wings' } }]);
  assert.equal((await stored(task)).title, 'Wings');
  assert.equal(await statusOf(account, partOf(task, { cost: '5' })), SEND_WHOLE);

  const deletion = editOf('task', task, {}, { deleted: true });
  await push(account, [deletion]);
  assert.equal(await statusOf(account, partOf(deletion.record, { cost: '5' })), SEND_WHOLE);
});
