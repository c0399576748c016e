import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_COLLABORATORS } from '../../core/collaborators.js';
import { befriend } from '../testing/befriend.js';
import { aCrew } from '../testing/crew.js';
import { changed, deletion, projectEdit, pushEdits, taskEdit } from '../testing/edits.js';
import { pull, push } from '../testing/records.js';
import { seedPeople } from '../testing/seedPeople.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const pathOf = (project) => `/projects/${project.record.id}/collaborators`;
const add = (actor, project, ...people) =>
  actor.post(pathOf(project), { userIds: people.map(({ id }) => id) });
const remove = (actor, project, { id }) => actor.delete(`${pathOf(project)}/${id}`);
const outcome = ({ status, body }) => [status, body?.code];

const namesSeenBy = async (account) =>
  (await account.get('/collaborators')).body.people.map(({ displayName }) => displayName).sort();
const liveCountFor = async (account) =>
  (await pull(account)).changes.filter(({ gone }) => !gone).length;

async function newFriendOf(owner) {
  const friend = await signUp(server);
  await befriend(owner, friend);
  return friend;
}

test('a collaborator syncs the project and edits tasks, and nothing more', async () => {
  const { moth, project, task } = await aCrew(server);
  assert.equal(await liveCountFor(moth), 2);
  await pushEdits(moth, changed(task, { assigneeId: moth.id }), taskEdit(project));

  const own = projectEdit();
  await pushEdits(moth, own);
  for (const edit of [
    changed(project, { character: 'Fern' }),
    changed(project, { archived: true }),
    deletion(project),
    deletion(task),
    changed(task, { projectId: own.record.id }),
  ]) {
    assert.equal((await push(moth, [edit]))[0].code, 'owner_only');
  }
});

test('only the owner adds, only friends, and all or none', async () => {
  const { owner, moth, project } = await aCrew(server);
  const [friend, stranger] = [await newFriendOf(owner), await signUp(server)];
  assert.deepEqual(outcome(await add(moth, project, friend)), [403, 'owner_only']);
  assert.deepEqual(outcome(await add(owner, project, friend, stranger)), [403, 'not_friends']);
  assert.deepEqual(outcome(await add(owner, project, owner)), [403, 'not_friends']);
  assert.deepEqual(outcome(await add(owner, projectEdit(), friend)), [404, 'project_not_found']);
  assert.equal(await liveCountFor(friend), 0);

  assert.equal((await add(owner, project, moth, friend, friend)).status, 204);
  assert.equal((await namesSeenBy(owner)).length, 3);
});

test('a project has room for a limited number of collaborators', async () => {
  const { owner, project } = await aCrew(server);
  const ids = await seedPeople(server.db, MAX_COLLABORATORS - 1, { friendOf: owner.id });
  const [last, ...rest] = ids.map((id) => ({ id }));
  assert.equal((await add(owner, project, ...rest)).status, 204);
  assert.deepEqual(outcome(await add(owner, project, last)), [409, 'too_many_collaborators']);
});

test('after the plan expires nobody is added, and collaborators keep their access', async () => {
  const { owner, moth, fern, project, task } = await aCrew(server);
  const planExpiresAt = new Date(0).toISOString();
  await server.db.updateTable('user').set({ planExpiresAt }).where('id', '=', owner.id).execute();

  const refused = await add(owner, project, await newFriendOf(owner));
  assert.deepEqual(outcome(refused), [403, 'subscription_needed']);
  await pushEdits(moth, changed(task, { status: 'done' }));
  assert.equal((await remove(owner, project, fern)).status, 204);
});

test('a collaborator learns which of their projects the owner’s lapsed plan has locked', async () => {
  const { owner, moth } = await aCrew(server);
  const later = Array.from({ length: 11 }, () => projectEdit());
  await pushEdits(owner, ...later);
  const { id } = later.at(-1).record;
  await add(owner, later.at(-1), moth);
  const lockedIds = async () => (await moth.get('/collaborators')).body.lockedIds;
  assert.deepEqual(await lockedIds(), []);

  const planExpiresAt = new Date(0).toISOString();
  await server.db.updateTable('user').set({ planExpiresAt }).where('id', '=', owner.id).execute();
  assert.deepEqual(await lockedIds(), [id]);
});

test('the owner removes anyone, and a collaborator only themselves', async () => {
  const { owner, moth, fern, project } = await aCrew(server);
  assert.deepEqual(outcome(await remove(moth, project, fern)), [403, 'owner_only']);
  assert.deepEqual(outcome(await remove(owner, project, owner)), [400, 'owner_stays']);
  assert.equal((await remove(moth, project, moth)).status, 204);
  assert.equal((await remove(owner, project, fern)).status, 204);
  assert.deepEqual([await liveCountFor(moth), await liveCountFor(fern)], [0, 0]);
  assert.deepEqual(await namesSeenBy(owner), []);
});

test('someone added while their friendship ends is left without access', async () => {
  const { owner, project } = await aCrew(server);
  const friend = await newFriendOf(owner);
  await Promise.all([add(owner, project, friend), friend.delete(`/friends/${owner.id}`)]);
  assert.equal(await liveCountFor(friend), 0);
});

test('everyone on a project sees the others, until a block or its deletion', async () => {
  const { owner, moth, fern, project } = await aCrew(server);
  assert.deepEqual(await namesSeenBy(moth), ['Fern', 'Wren']);

  await fern.put(`/blocks/${moth.id}`);
  assert.deepEqual([await namesSeenBy(moth), await namesSeenBy(fern)], [['Wren'], ['Wren']]);
  assert.deepEqual(await namesSeenBy(owner), ['Fern', 'Moth']);

  await pushEdits(owner, deletion(project));
  assert.deepEqual(await namesSeenBy(moth), []);
});
