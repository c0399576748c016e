import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { MAX_RECORDS } from '../../core/sync/protocol.js';
import { aPlan, aProject, aTask, editOf, pull, push } from '../testing/records.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { grantAccess, revokeAccess } from './members.js';
import { findRecord, listRecords } from './records.js';

const server = await startTestServer();
after(() => server.close());

const inTransaction = (work) => server.db.transaction().execute(work);
const outcomes = (results) => results.map(({ status, code }) => code ?? status);
const several = (count, kind, make) =>
  Array.from({ length: count }, () => ({ kind, record: make() }));

async function sharedProject() {
  const [owner, friend] = [await signUp(server, { plan: 'pro' }), await signUp(server)];
  const project = aProject();
  const task = aTask(project);
  await push(owner, [
    { kind: 'project', record: project },
    { kind: 'task', record: task },
  ]);
  const membership = { ownerId: owner.id, projectId: project.id, userId: friend.id };
  await inTransaction((trx) => grantAccess(trx, membership));
  const { cursor, changes } = await pull(friend);
  assert.equal(changes.length, 2);
  return { owner, friend, project, task, membership, cursor };
}

const GONE = [true, true];
const goneSince = async (account, cursor) =>
  (await pull(account, cursor)).changes.map(({ gone }) => gone);

test('a collaborator adds and edits tasks, and nothing else', async () => {
  const { friend, project, task } = await sharedProject();
  const own = aProject();
  const results = await push(friend, [
    { kind: 'project', record: own },
    { kind: 'task', record: aTask(project) },
    editOf('task', task, { status: 'done' }),
    editOf('task', task, {}, { deleted: true }),
    editOf('task', task, { projectId: own.id }),
    editOf('project', project, { archived: true }),
  ]);
  assert.deepEqual(outcomes(results), [200, 200, 200, 'owner_only', 'owner_only', 'owner_only']);
});

test('a stranger learns nothing, even from an edit that would lose', async () => {
  const { project, task } = await sharedProject();
  const updatedAt = '2001-01-01T00:00:00Z';
  const results = await push(await signUp(server), [
    editOf('project', project, { updatedAt }),
    editOf('task', task, { updatedAt }),
  ]);
  assert.deepEqual(
    results.map(({ status, record }) => [status, record]),
    [
      [403, undefined],
      [403, undefined],
    ]
  );
});

test('lost access is not a deletion, and a stale edit cannot give it back', async () => {
  const { owner, friend, project, task, membership, cursor } = await sharedProject();
  await inTransaction((trx) => revokeAccess(trx, membership));
  await push(owner, [editOf('project', project, { collaboratorIds: [friend.id], series: 'New' })]);
  assert.deepEqual(await goneSince(friend, cursor), GONE);
  assert.deepEqual(outcomes(await push(friend, [editOf('task', task)])), ['no_project']);
  assert.deepEqual((await findRecord(server.db, 'project', project.id)).collaboratorIds, []);
});

test('a task that moves to a private project leaves the collaborator', async () => {
  const { owner, friend, task, cursor } = await sharedProject();
  const secret = aProject();
  await push(owner, [
    { kind: 'project', record: secret },
    editOf('task', task, { projectId: secret.id }),
  ]);
  const { changes } = await pull(friend, cursor);
  assert.deepEqual(changes, [{ kind: 'task', record: { id: task.id }, gone: true }]);
});

test('ending a friendship ends access', async () => {
  const { owner, friend, cursor } = await sharedProject();
  const userIds = [friend.id, owner.id];
  await inTransaction((trx) =>
    server.app.lifecycle.emitSerial('friendshipEnded', { trx, userIds })
  );
  assert.deepEqual(await goneSince(friend, cursor), GONE);
});

test('deleting an account removes its records, from collaborators too', async () => {
  const { owner, friend, cursor } = await sharedProject();
  await owner.delete('/me');
  assert.deepEqual(await goneSince(friend, cursor), GONE);
  const left = server.db.selectFrom('record').select('key').where('ownerId', '=', owner.id);
  assert.deepEqual(await left.execute(), []);
});

test('a project over the free limit is stored archived, once, with its tasks', async () => {
  const account = await signUp(server);
  const { cursor } = await pull(account);
  const edits = several(11, 'project', aProject);
  edits.push({ kind: 'task', record: aTask(edits[10].record) });
  const results = await push(account, edits);
  assert.deepEqual(outcomes(results).slice(9), [200, 'project_limit', 200]);
  assert.ok(
    results[10].record.archived && results[10].record.updatedAt > edits[10].record.updatedAt
  );
  const page = await pull(account, cursor);
  assert.deepEqual(
    page.notices.map(({ type }) => type),
    ['archived']
  );

  assert.deepEqual(outcomes(await push(account, edits)), Array(12).fill(200));
  assert.equal((await pull(account, page.cursor)).cursor, page.cursor);
});

test('parallel requests cannot get past the project limit', async () => {
  const account = await signUp(server);
  await Promise.all(several(14, 'project', aProject).map((edit) => push(account, [edit])));
  const projects = await listRecords(server.db, account.id, 'project');
  assert.deepEqual(
    [projects.length, projects.filter(({ archived }) => !archived).length],
    [14, 10]
  );
});

test('after expiry the first ten received stay editable, until one is archived', async () => {
  const account = await signUp(server, { plan: 'pro' });
  const edits = several(11, 'project', aProject).reverse();
  await push(account, edits);
  const expire = server.db.updateTable('user').set({ planExpiresAt: '2020-01-01T00:00:00.000Z' });
  await expire.where('id', '=', account.id).execute();
  const [first, last] = [edits[0].record, edits[10].record];
  const addTo = (project) => ({ kind: 'task', record: aTask(project) });

  const results = await push(account, [addTo(first), addTo(last), editOf('project', last)]);
  assert.deepEqual(outcomes(results), [200, 'project_locked', 'project_locked']);
  const freed = await push(account, [addTo(last), editOf('project', first, { archived: true })]);
  assert.deepEqual(outcomes(freed), [200, 200]);
});

test('a free account goes to five upcoming events, and past ones do not count', async () => {
  const account = await signUp(server);
  const past = aPlan({
    event: { ...aPlan().event, startDate: '2020-01-01', endDate: '2020-01-02' },
  });
  const plans = several(6, 'eventPlan', aPlan);
  const results = await push(account, [{ kind: 'eventPlan', record: past }, ...plans]);
  assert.deepEqual(outcomes(results), [200, 200, 200, 200, 200, 200, 'going_limit']);
  assert.deepEqual(outcomes(await push(account, [editOf('eventPlan', plans[0].record)])), [200]);
});

test('a full account takes no new record, and can still edit those it has', async () => {
  const account = await signUp(server);
  const project = aProject();
  await push(account, [{ kind: 'project', record: project }]);
  await sql`with recursive filler(n) as (select 1 union all select n + 1 from filler where n < ${sql.lit(MAX_RECORDS - 2)})
    insert into "record" ("key", "kind", "id", "ownerId", "state", "body", "editorId", "deviceId")
    select 'met/' || n, 'met', '', ${account.id}, 'deleted', '', '', '' from filler`.execute(
    server.db
  );
  await server.db
    .updateTable('syncLock')
    .set({ seq: MAX_RECORDS })
    .where('ownerId', '=', account.id)
    .execute();

  const tasks = [aTask(project), aTask(project)].map((record) => ({ kind: 'task', record }));
  const [renamed, last, tooMany] = await push(account, [
    editOf('project', project, { character: 'Fern' }),
    ...tasks,
  ]);
  assert.deepEqual([renamed.status, last.status, tooMany.code], [200, 200, 'record_limit']);
  assert.match(tooMany.message, /up to 200,000 projects/);
});
