// The API as someone would call it who has never seen the app.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { aProject, aTask, editOf, nextStamp, pull, push } from '../testing/records.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const edit = (kind, record) => ({ kind, record });
const marker = (kind, { id }) => ({ kind, deleted: true, record: { id, updatedAt: nextStamp() } });
const statuses = (results) => results.map(({ status }) => status);
const stored = async (account, { id }) =>
  (await pull(account, '0')).changes.find(({ record }) => record.id === id);

test('a UUID in capitals names the same record, and its result keeps the spelling', async () => {
  const [account, stranger] = [await signUp(server), await signUp(server)];
  const project = aProject();
  await push(account, [edit('project', project)]);
  const shouted = editOf('project', project, { id: project.id.toUpperCase(), character: 'Fern' });
  const results = await push(account, [shouted, edit('task', aTask(shouted.record))]);
  assert.deepEqual([results[0].id, statuses(results)], [shouted.record.id, [200, 200]]);
  const [first, task, ...rest] = (await pull(account)).changes.map(({ record }) => record);
  assert.deepEqual([first.character, task.projectId, rest], ['Fern', project.id, []]);
  assert.deepEqual(statuses(await push(stranger, [shouted])), [403]);
});

test('stamps are compared as instants, whatever their offset or precision', async () => {
  const account = await signUp(server);
  const project = aProject();
  const send = async (updatedAt, character) =>
    (await push(account, [edit('project', { ...project, updatedAt, character })]))[0];
  await send('2020-01-01T12:00:00Z', 'Noon');
  const earlier = await send('2020-01-01T13:00:00+02:00', 'Eleven');
  assert.deepEqual([earlier.status, earlier.record.character], [409, 'Noon']);
  assert.equal((await send('2020-01-01T08:00:00.000001-05:00', 'One')).status, 200);
});

test('a project that one batch creates and then deletes by a marker is gone, with its task', async () => {
  const account = await signUp(server);
  const project = aProject();
  const task = aTask(project);
  const edits = [edit('project', project), edit('task', task), marker('project', project)];
  assert.deepEqual(statuses(await push(account, edits)), [200, 200, 200]);
  const { changes, cursor } = await pull(account);
  assert.deepEqual(
    changes.map(({ deleted }) => deleted),
    [true, true]
  );
  await push(account, edits);
  assert.deepEqual((await pull(account, cursor)).changes, []);
});

test('completedAt follows the status when it is left out or left behind', async () => {
  const account = await signUp(server);
  const project = aProject();
  const task = aTask(project, { status: 'done', updatedAt: '2020-01-01T12:00:00Z' });
  const completedAfter = async (changes) => {
    await push(account, [editOf('task', task, changes)]);
    return (await stored(account, task)).record.completedAt;
  };
  const [, result] = await push(account, [edit('project', project), edit('task', task)]);
  const { completedAt } = result.record;
  assert.equal(completedAt, '2020-01-01T12:00:00.000Z');
  const { cursor } = await pull(account);
  assert.deepEqual(statuses(await push(account, [edit('task', task)])), [200]);
  assert.deepEqual((await pull(account, cursor)).changes, []);
  assert.equal(await completedAfter({ title: 'Styled wig' }), completedAt);
  assert.equal(await completedAfter({ status: 'to_make', completedAt }), null);
});

test('a refusal names the field in plain words', async () => {
  const account = await signUp(server);
  const results = await push(account, [
    edit('project', aProject({ character: undefined })),
    edit('project', aProject({ id: '1' })),
    edit('project', aProject({ archived: 'no' })),
    edit('task', aTask(aProject(), { status: 'Done' })),
  ]);
  const answers = [await account.post('/sync'), await account.get('/sync?wait=soon')];
  assert.deepEqual(
    [...results, ...answers.map(({ body }) => body)].map(({ message }) => message),
    [
      'character: This is needed, and was left out.',
      'id: This must be a UUID.',
      'archived: This must be true or false.',
      'status: This must be one of: to_buy, to_make, ordered, in_progress, done.',
      'edits: This is needed, and was left out.',
      'wait: This must be a number.',
    ]
  );
  assert.equal((await account.post('/auth/guest-upgrade')).status, 200);
});
