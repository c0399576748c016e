import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { describeReports } from '../reports/describe.js';
import { listReports } from '../reports/queries.js';
import { befriend } from '../testing/befriend.js';
import { aProject, editOf, push } from '../testing/records.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

/** An update whose owner has two friends, who do not know each other. */
async function anUpdate() {
  const [owner, b, c] = await Promise.all([signUp(server), signUp(server), signUp(server)]);
  for (const friend of [b, c]) await befriend(owner, friend);
  await push(owner, [editOf('project', aProject())]);
  const newest = async (account) => (await account.get('/feed')).body.items[0];
  const path = `/activity/${(await newest(owner)).id}/comments`;
  const write = async (account, body) => (await account.post(path, { body })).body;
  const read = async (account) => (await account.get(path)).body.items;
  return { owner, b, c, path, newest, write, read };
}

test('a comment has 1 to 500 characters, stays as typed, and is posted once', async () => {
  const { owner, b, c, path, newest, read } = await anUpdate();
  for (const body of ['  ', 'x'.repeat(501)]) {
    assert.equal((await b.post(path, { body })).status, 400);
  }
  const comment = { id: randomUUID(), body: '<b>すごい</b> {{name}} 🧵' };
  await b.post(path, comment);
  assert.equal((await b.post(path, comment)).status, 200);
  assert.equal((await c.post(path, comment)).status, 409);
  assert.deepEqual(
    (await read(owner)).map(({ body }) => body),
    [comment.body]
  );
  const { commentCount, latestComment } = await newest(c);
  assert.deepEqual([commentCount, latestComment.author.id], [1, b.id]);
});

test('its author or the update’s owner can delete a comment, and nobody else', async () => {
  const { owner, b, c, write, read } = await anUpdate();
  const [first, second] = [await write(b, 'One'), await write(b, 'Two')];
  assert.equal((await c.delete(`/comments/${first.id}`)).status, 403);
  assert.equal((await b.delete(`/comments/${first.id}`)).status, 204);
  assert.equal((await owner.delete(`/comments/${second.id}`)).status, 204);
  assert.deepEqual(await read(c), []);
});

test('a deleted account’s comments stay, with no author', async () => {
  const { owner, b, c, write, read } = await anUpdate();
  await write(b, 'Goodbye');
  await owner.put(`/blocks/${c.id}`);
  await b.delete('/me');
  const [{ body, author, authorId }] = await read(owner);
  assert.deepEqual([body, author, authorId], ['Goodbye', null, null]);
});

test('a block hides two people’s comments from each other on a third person’s update', async () => {
  const { owner, b, c, newest, write, read } = await anUpdate();
  await write(b, 'From B');
  await write(c, 'From C');
  await b.put(`/blocks/${c.id}`);
  for (const viewer of [b, c]) {
    assert.deepEqual(
      (await read(viewer)).map(({ authorId }) => authorId),
      [viewer.id]
    );
    const { commentCount, latestComment } = await newest(viewer);
    assert.deepEqual([commentCount, latestComment.authorId], [1, viewer.id]);
  }
  assert.equal((await read(owner)).length, 2);
});

test('someone who is removed or blocked can no longer read or comment', async () => {
  const { owner, b, c, path, newest } = await anUpdate();
  await owner.delete(`/friends/${b.id}`);
  await owner.put(`/blocks/${c.id}`);
  for (const viewer of [b, c]) {
    assert.equal(await newest(viewer), undefined);
    assert.equal((await viewer.get(path)).status, 404);
    assert.equal((await viewer.post(path, { body: 'Hello?' })).status, 404);
  }
});

test('the operator sees each report once, as it was, with control characters defused', async () => {
  assert.equal(describeReports(await listReports(server.db)), 'No reports.');
  const { owner, b, write } = await anUpdate();
  const { id } = await write(b, 'Buy now \u001b[2J');
  for (const reason of ['other', 'spam']) {
    await owner.post('/reports', { kind: 'comment', subjectId: id, reason });
  }
  await b.delete(`/comments/${id}`);
  await owner.put(`/blocks/${b.id}`);
  await owner.post('/reports', { kind: 'profile', subjectId: b.id, reason: 'harassment' });

  const reports = await listReports(server.db);
  assert.deepEqual(reports.map(({ reason }) => reason).sort(), ['harassment', 'spam']);
  const text = describeReports(reports);
  assert.ok(text.includes(`by @${b.user.username}, reported by @${owner.user.username}`));
  assert.ok(text.includes(String.raw`'Buy now \x1B[2J'`));
});
