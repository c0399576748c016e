import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { grantAccess, revokeAccess } from '../sync/members.js';
import { smallJpeg } from '../testing/pictures.js';
import {
  changed,
  deletion,
  projectEdit,
  pushEdits,
  referenceEdit,
  taskEdit,
} from '../testing/edits.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { fileName } from './fileStore.js';
import { findImage } from './images.js';

const DAY = 24 * 60 * 60_000;
const photo = await smallJpeg();

const usedBy = async (account) => (await account.get('/me')).body.storageUsedBytes;
const upload = async (account, key = randomUUID()) =>
  (await account.post(`/media?key=${key}`, photo)).body;
const sees = async (account, key) => (await account.get(`/media/${key}`)).status === 200;

async function setUp(t) {
  const server = await startTestServer();
  t.after(() => server.close());
  const [owner, other] = [await signUp(server), await signUp(server)];
  const project = projectEdit();
  await pushEdits(owner, project);
  const sweepAfter = (days) => {
    server.clock.advance(days * DAY);
    return server.app.media.sweep();
  };
  /** A look at whether the file that `key` has now is still in the store. */
  const watchFile = async (key) => {
    const name = fileName((await findImage(server.db, key)).fileId, 'full');
    return async () => (await server.app.media.files.read(name)) !== null;
  };
  const membership = { ownerId: owner.id, projectId: project.record.id, userId: other.id };
  const setAccess = (change) => server.db.transaction().execute((trx) => change(trx, membership));
  return { server, owner, other, project, sweepAfter, watchFile, setAccess };
}

test('an image counts once while anything refers to it, and undo counts it again', async (t) => {
  const { owner, project } = await setUp(t);
  const { key, bytes } = await upload(owner);
  const [task, reference] = [taskEdit(project, { imageKeys: [key, key] }), referenceEdit(key)];
  await pushEdits(owner, task, reference);
  await pushEdits(owner, deletion(reference));
  assert.equal(await usedBy(owner), bytes);
  await pushEdits(owner, changed(task, { imageKeys: [] }));
  assert.equal(await usedBy(owner), 0);
  await pushEdits(owner, changed(task));
  assert.deepEqual([await usedBy(owner), await sees(owner, key)], [bytes, true]);
});

test("deleting a project frees its cover and its tasks' images", async (t) => {
  const { owner, project } = await setUp(t);
  const [cover, swatch] = [await upload(owner), await upload(owner)];
  await pushEdits(
    owner,
    changed(project, { coverKey: cover.key }),
    taskEdit(project, { imageKeys: [swatch.key] })
  );
  await pushEdits(owner, deletion(project));
  assert.equal(await usedBy(owner), 0);
});

test('the sweep removes what has been unused for 30 days, and nothing else', async (t) => {
  const { owner, sweepAfter, watchFile } = await setUp(t);
  const [kept, removed, neverAttached] = [
    await upload(owner),
    await upload(owner),
    await upload(owner),
  ];
  const reference = referenceEdit(removed.key);
  await pushEdits(owner, referenceEdit(kept.key), reference);
  await pushEdits(owner, deletion(reference));
  const files = await Promise.all([kept, removed, neverAttached].map(({ key }) => watchFile(key)));
  const stored = () => Promise.all(files.map((isStored) => isStored()));

  await sweepAfter(29);
  assert.deepEqual(await stored(), [true, true, true]);
  await sweepAfter(2);
  assert.deepEqual(await stored(), [true, false, false]);
  assert.equal(await usedBy(owner), kept.bytes);
});

test('a record that arrives first reserves its key for the upload', async (t) => {
  const { owner, other, sweepAfter } = await setUp(t);
  const key = randomUUID();
  await pushEdits(owner, referenceEdit(key));
  assert.equal((await upload(other, key)).code, 'key_taken');
  const { bytes } = await upload(owner, key);
  await sweepAfter(31);
  assert.deepEqual([await usedBy(owner), await sees(owner, key)], [bytes, true]);
});

test("naming someone else's key gives no access to it, even on a public page", async (t) => {
  const { server, owner, other } = await setUp(t);
  const { key } = await upload(owner);
  const theirs = projectEdit({ coverKey: key });
  await pushEdits(other, theirs, referenceEdit(key));
  assert.equal(await sees(other, key), false);
  assert.equal(await server.app.media.readHeld(theirs.record.id, key, 'full'), null);
  assert.equal((await other.patch('/me', { avatarKey: key })).status, 400);
});

test("a project's images are open to its members for as long as they are members", async (t) => {
  const { owner, other, project, setAccess } = await setUp(t);
  const [ours, personal] = [await upload(owner), await upload(owner)];
  await pushEdits(owner, taskEdit(project, { imageKeys: [ours.key] }), referenceEdit(personal.key));
  await setAccess(grantAccess);
  assert.deepEqual([await sees(other, ours.key), await sees(other, personal.key)], [true, false]);
  await setAccess(revokeAccess);
  assert.equal(await sees(other, ours.key), false);
});

test("the owner can undo deleting a task that holds a collaborator's image", async (t) => {
  const { owner, other, project, setAccess } = await setUp(t);
  await setAccess(grantAccess);
  const { key, bytes } = await upload(other);
  const task = taskEdit(project, { imageKeys: [key] });
  await pushEdits(other, task);
  await pushEdits(owner, deletion(task));
  assert.equal(await usedBy(other), 0);
  await pushEdits(owner, changed(task));
  assert.deepEqual(
    [await sees(owner, key), await usedBy(owner), await usedBy(other)],
    [true, 0, bytes]
  );
});

test('an avatar is open to other users until it is replaced', async (t) => {
  const { owner, other } = await setUp(t);
  const [first, second] = [await upload(owner), await upload(owner)];
  await owner.patch('/me', { avatarKey: first.key });
  assert.equal(await sees(other, first.key), true);
  await owner.patch('/me', { avatarKey: second.key });
  assert.deepEqual([await sees(other, first.key), await usedBy(owner)], [false, second.bytes]);
});

test("deleting an account removes its files and frees its collaborators' space", async (t) => {
  const { owner, other, project, setAccess, sweepAfter, watchFile } = await setUp(t);
  await setAccess(grantAccess);
  const [own, theirs] = [await upload(owner), await upload(other)];
  await pushEdits(owner, referenceEdit(own.key));
  await pushEdits(other, taskEdit(project, { imageKeys: [theirs.key] }));
  const isStored = await watchFile(own.key);
  assert.equal((await owner.delete('/me')).status, 200);
  await sweepAfter(0);
  assert.deepEqual([await isStored(), await usedBy(other)], [false, 0]);
});

test('images kept for undo cannot outgrow a second quota', async (t) => {
  const { server, owner } = await setUp(t);
  const keys = [(await upload(owner)).key, (await upload(owner)).key];
  for (const reference of keys.map(referenceEdit)) {
    await pushEdits(owner, reference);
    await pushEdits(owner, deletion(reference));
    server.clock.advance(1000);
  }
  await server.db.updateTable('image').set({ bytes: 300_000_000 }).execute();
  await upload(owner);
  assert.deepEqual([await sees(owner, keys[0]), await sees(owner, keys[1])], [false, true]);
});

test("two members' uploads, attachments and removals at once leave both quotas exact", async (t) => {
  const { owner, other, project, setAccess } = await setUp(t);
  await setAccess(grantAccess);
  async function attachAndMaybeRemove(uploader, keep) {
    const key = randomUUID();
    const task = taskEdit(project, { imageKeys: [key] });
    const [{ bytes }] = await Promise.all([upload(uploader, key), pushEdits(uploader, task)]);
    if (keep) return bytes;
    await pushEdits(uploader === owner ? other : owner, changed(task, { imageKeys: [] }));
    return 0;
  }
  async function keptBy(uploader) {
    const turns = Array.from({ length: 12 }, (_, turn) =>
      attachAndMaybeRemove(uploader, turn % 3 === 0)
    );
    return (await Promise.all(turns)).reduce((sum, bytes) => sum + bytes);
  }
  const kept = await Promise.all([owner, other].map(keptBy));
  assert.deepEqual([await usedBy(owner), await usedBy(other)], kept);
});
