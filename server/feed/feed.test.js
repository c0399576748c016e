import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_OF_A_KIND_AT_ONCE } from '../../core/feed/news.js';
import { grantAccess } from '../sync/members.js';
import { befriend } from '../testing/befriend.js';
import { aPlan, aProject, aTask, editOf, nextStamp, pull, push } from '../testing/records.js';
import { insertMany } from '../testing/seedPeople.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { MAX_UPDATES_A_DAY } from './derive.js';

const server = await startTestServer();
after(() => server.close());

const LAST_YEAR = new Date(Date.now() - 365 * 86_400_000).toISOString();

async function twoFriends() {
  const pair = await Promise.all([signUp(server), signUp(server)]);
  await befriend(...pair);
  return pair;
}

const done = () => ({ status: 'done', completedAt: nextStamp() });
const feedOf = async (account) => (await account.get('/feed')).body.items;
const textsFor = async (account) => (await feedOf(account)).map(({ text }) => text);

/** Syncs a project from last year, which is no news, with this many open tasks. */
async function oldBuild(account, count, fields) {
  const project = aProject({ createdAt: LAST_YEAR, ...fields });
  const tasks = Array.from({ length: count }, (_, n) => aTask(project, { title: `Piece ${n}` }));
  await push(account, [editOf('project', project), ...tasks.map((task) => editOf('task', task))]);
  return { project, tasks };
}

const tick = (account, task) => push(account, [editOf('task', task, done())]);

test('the five kinds reach friends once each, with no money or notes, and reach nobody else', async () => {
  const [a, b] = await twoFriends();
  const asked = await signUp(server);
  await asked.post('/friends/requests', { userId: a.id });
  const project = aProject({ series: 'Tidebound', budget: '4321.5' });
  const task = aTask(project, { title: 'Wig $987.65', cost: '987.65', notes: 'Waist 71 cm' });
  const { cursor } = await pull(b);
  const batches = [
    [editOf('project', project), editOf('task', task)],
    [editOf('task', task, done())],
    [editOf('achievement', { id: 'first_stitch', unlockedAt: nextStamp() })],
    [editOf('eventPlan', aPlan())],
  ];
  for (const batch of [...batches, ...batches]) {
    await push(a, batch);
    server.clock.advance(10);
  }

  const items = await feedOf(b);
  assert.deepEqual(items.map(({ kind, text }) => [kind, text]).reverse(), [
    ['project_created', 'Started Frieren (Tidebound)'],
    ['task_done', 'Finished “Wig” for Frieren'],
    ['project_finished', 'Finished every task for Frieren (Tidebound)!'],
    ['achievement', 'Unlocked First Stitch'],
    ['event_going', 'Is going to Con'],
  ]);
  assert.doesNotMatch(JSON.stringify(items), /4321\.5|987\.65|Waist/);
  assert.deepEqual(await feedOf(asked), []);
  assert.ok((await pull(b, cursor)).notices.some(({ topics }) => topics?.join() === 'feed'));
});

test('199 tasks of 200 is not a finished build', async () => {
  const [a, b] = await twoFriends();
  const { tasks } = await oldBuild(a, 200);
  await push(
    a,
    tasks.slice(1).map((task) => editOf('task', task, done()))
  );
  const kinds = (await feedOf(b)).map(({ kind }) => kind);
  assert.deepEqual(kinds, Array(MAX_OF_A_KIND_AT_ONCE).fill('task_done'));
});

test('old work and imported lists are not news', async () => {
  const [a, b] = await twoFriends();
  const { project } = await oldBuild(a, 0);
  await push(a, [
    editOf('task', aTask(project, { status: 'done', completedAt: LAST_YEAR })),
    editOf('achievement', { id: 'first_stitch', unlockedAt: LAST_YEAR }),
  ]);
  await push(
    a,
    Array.from({ length: 40 }, () => editOf('task', aTask(project, done())))
  );
  await push(
    a,
    Array.from({ length: 5 }, () => editOf('project', aProject()))
  );
  assert.deepEqual(await feedOf(b), []);
});

test('one person cannot fill a day’s feed', async () => {
  const [a, b] = await twoFriends();
  for (const task of (await oldBuild(a, 40)).tasks.slice(1)) await tick(a, task);
  const first = (await b.get('/feed')).body;
  const second = (await b.get(`/feed?cursor=${first.cursor}`)).body;
  assert.equal(first.items.length + second.items.length, MAX_UPDATES_A_DAY);
});

test('unticking or deleting takes an update back, and undoing that returns it with its comments', async () => {
  const [a, b] = await twoFriends();
  const { project, tasks } = await oldBuild(a, 2);
  await tick(a, tasks[0]);
  await b.post(`/activity/${(await feedOf(b))[0].id}/comments`, { body: 'Lovely' });
  const before = await feedOf(b);

  await push(a, [editOf('task', tasks[0])]);
  assert.deepEqual(await feedOf(b), []);
  await tick(a, tasks[0]);
  assert.deepEqual(await feedOf(b), before);

  await push(a, [editOf('project', project, {}, { deleted: true })]);
  assert.deepEqual(await feedOf(b), []);
  await push(a, [editOf('project', project)]);
  assert.deepEqual(await feedOf(b), before);
});

test('one person dropping an event leaves another’s update about it', async () => {
  const [a, b] = await twoFriends();
  const plan = aPlan();
  for (const account of [a, b]) await push(account, [editOf('eventPlan', plan)]);
  await push(a, [editOf('eventPlan', plan, { going: false })]);
  assert.deepEqual(
    (await feedOf(a)).map(({ actorId }) => actorId),
    [b.id]
  );
});

test('a collaborator’s friends are not told whose costume it is', async () => {
  const [owner, helper] = await twoFriends();
  const onlooker = await signUp(server);
  await befriend(helper, onlooker);
  const { project, tasks } = await oldBuild(owner, 1, { character: 'Secret Entry' });
  const access = { ownerId: owner.id, projectId: project.id, userId: helper.id };
  await server.db.transaction().execute((trx) => grantAccess(trx, access));
  await tick(helper, tasks[0]);
  assert.deepEqual(await textsFor(onlooker), ['Finished “Piece 0” for a friend’s build']);
  assert.equal((await feedOf(owner))[0].actorId, owner.id);
});

test('Share to feed posts a project’s progress, once for each step', async () => {
  const [a, b] = await twoFriends();
  const { project, tasks } = await oldBuild(a, 4, { budget: '4321.5' });
  const share = (account) => account.post('/feed/shares', { projectId: project.id });
  await tick(a, tasks[0]);
  server.clock.advance(10);
  assert.equal((await share(a)).body.percent, 25);
  assert.equal((await textsFor(b))[0], 'Is working on Frieren: 1 of 4 done');
  assert.equal((await share(a)).body.code, 'already_shared');
  assert.equal((await share(b)).status, 404);
  await tick(a, tasks[1]);
  assert.equal((await share(a)).body.percent, 50);
});

test('paging gives each update once, when times tie and new ones arrive', async () => {
  const [a, b] = await twoFriends();
  const ids = Array.from({ length: 45 }, () => randomUUID());
  const alike = { actorId: a.id, kind: 'task_done', text: 'Old', createdAt: LAST_YEAR };
  await insertMany(
    server.db,
    'activity',
    ids.map((id) => ({ id, fact: id, refId: id, ...alike }))
  );

  const seen = [];
  for (let path = '/feed'; path;) {
    const { items, cursor } = (await b.get(path)).body;
    seen.push(...items.map(({ id }) => id));
    await push(a, [editOf('project', aProject())]);
    path = cursor && `/feed?cursor=${cursor}`;
  }
  assert.deepEqual(seen.sort(), ids.sort());
  assert.equal((await b.get('/feed?cursor=nonsense')).status, 400);
});
