import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import { contentsOf } from '../../core/backup/contents.js';
import { checksumOf } from '../../core/backup/format.js';
import { openBackup, restoreBackup, writeBackup } from '../../core/backup/index.js';
import { FREE_LIMITS } from '../../core/plans.js';
import { KINDS } from '../../core/records/kinds.js';
import { signUp } from '../../server/testing/signUp.js';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { createTestDevice, syncAll } from './testing/testDevice.js';

const server = await startTestServer();
test.after(() => server.close());

const PICTURE = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();
const EVENT = {
  name: 'Winter Con',
  startDate: '2099-01-01',
  endDate: '2099-01-02',
  venue: 'Hall',
  city: 'Oslo',
};

const guest = () => createTestDevice(server);
const member = async (account) => createTestDevice(server, account ?? (await signUp(server)));
const counts = ({ stash }) => KINDS.map((kind) => stash.list(kind).length);
const titles = ({ stash }) =>
  stash
    .list('task')
    .map(({ title }) => title)
    .sort();

function fill(device) {
  const [coverKey, storageKey] = [randomUUID(), randomUUID()];
  device.images.set(coverKey, PICTURE).set(storageKey, PICTURE);
  const project = device.save('project', { character: 'Frieren', currency: 'EUR', coverKey });
  const projectId = project.id;
  const task = device.save('task', {
    projectId,
    title: 'Wig',
    cost: '19.15',
    imageKeys: [coverKey],
  });
  device.save('reference', { projectId, category: 'prop', storageKey, bytes: PICTURE.length });
  device.save('eventPlan', { projectIds: [projectId], event: EVENT });
  device.save('achievement', { id: 'first_stitch', unlockedAt: project.createdAt });
  device.save('met', { shareSlug: 'abc123', metAt: project.createdAt });
  return { project, task };
}

async function backUp({ stash, images }) {
  const parts = [];
  await writeBackup({
    records: contentsOf(stash),
    ownerId: stash.ownerId(),
    now: server.clock.now(),
    readPicture: async (key) => images.get(key) ?? null,
    write: (bytes) => parts.push(bytes),
  });
  return Buffer.concat(parts);
}

async function restore({ stash, images }, bytes, { onProgress, onRead } = {}) {
  async function read(offset, length) {
    onRead?.(length);
    return new Uint8Array(bytes.subarray(offset, offset + length));
  }
  const imageFiles = {
    write: async (key, picture) => images.set(key, picture),
    remove: async (key) => images.delete(key),
  };
  const target = {
    stash,
    imageFiles,
    limits: FREE_LIMITS,
    today: '2027-01-06',
    freshId: randomUUID(),
  };
  return restoreBackup(await openBackup({ size: bytes.length, read }), target, onProgress);
}

function assertWhole(device) {
  assert.deepEqual(counts(device), [1, 1, 1, 1, 1, 1]);
  const [project, task, reference, plan] = KINDS.map((kind) => device.stash.list(kind)[0]);
  assert.deepEqual([task.title, task.cost, task.imageKeys], ['Wig', '19.15', [project.coverKey]]);
  assert.deepEqual(
    [task.projectId, reference.projectId, ...plan.projectIds],
    Array(3).fill(project.id)
  );
  assert.deepEqual(
    [...device.images.keys()].sort(),
    [project.coverKey, reference.storageKey].sort()
  );
}

test('a guest changes phones, and restoring twice doubles nothing', async () => {
  const [old, fresh] = [await guest(), await guest()];
  fill(old);
  const file = await backUp(old);
  await restore(fresh, file);
  assert.deepEqual((await restore(fresh, file)).edits, []);
  await fresh.restart();
  assertWhole(fresh);
  assert.ok([...fresh.images.values()].every((bytes) => PICTURE.equals(bytes)));
});

test('opens a backup in format 1', async () => {
  const device = await guest();
  await restore(device, readFileSync(new URL('./testing/backup-version1.zip', import.meta.url)));
  assertWhole(device);
});

test('brings back what was deleted, everywhere, and keeps what is newer', async () => {
  const device = await member();
  const { project, task } = fill(device);
  const hat = device.save('task', { projectId: project.id, title: 'Hat' });
  await syncAll(device);
  const file = await backUp(device);
  server.clock.advance(60_000);
  device.edit('task', task.id, { title: 'Longer wig' });
  device.save('task', hat, true);
  device.save('project', project, true);
  await syncAll(device);

  await restore(device, file);
  const other = await member(device.account);
  await syncAll(device, other);
  assert.deepEqual(titles(other), ['Hat', 'Longer wig']);
  assert.equal(other.stash.list('project')[0].id, project.id);
  assert.deepEqual(device.stash.notes(), []);
});

test('of two backups the later wins, in either order', async () => {
  const old = await guest();
  const { task } = fill(old);
  const monday = await backUp(old);
  server.clock.advance(60_000);
  old.edit('task', task.id, { title: 'Longer wig' });
  const friday = await backUp(old);
  server.clock.advance(60_000);
  for (const files of [
    [monday, friday],
    [friday, monday],
  ]) {
    const device = await guest();
    for (const file of files) await restore(device, file);
    assert.deepEqual(titles(device), ['Longer wig']);
  }
});

test('works in another account on the same server, from any of its devices', async () => {
  const [owner, heir] = [await member(), await member()];
  fill(owner);
  await syncAll(owner);
  const file = await backUp(owner);
  await restore(heir, file);
  const heirsTablet = await member(heir.account);
  await syncAll(heir, heirsTablet, owner);

  assertWhole(heir);
  assertWhole(owner);
  assert.deepEqual(heir.stash.notes(), []);
  assert.equal(
    (await heir.account.get(`/media/${heir.stash.list('project')[0].coverKey}`)).status,
    200
  );
  assert.deepEqual((await restore(heirsTablet, file)).edits, []);
  assert.deepEqual((await restore(owner, await backUp(heir))).edits, []);
});

test('two guests who restore one file can each make an account', async () => {
  const old = await guest();
  fill(old);
  const file = await backUp(old);
  for (const device of [old, await guest(), await guest()]) {
    await restore(device, file);
    await device.signIn(await signUp(server));
    await syncAll(device);
    await restore(device, file);
    assertWhole(device);
    assert.deepEqual(device.stash.notes(), []);
  }
});

test('a guest who restores a backup and then signs in to its account has nothing twice', async () => {
  const [old, fresh] = [await member(), await guest()];
  fill(old);
  await syncAll(old);
  await restore(fresh, await backUp(old));
  await fresh.signIn(old.account);
  await syncAll(fresh, old);
  assertWhole(old);
  assert.deepEqual(contentsOf(fresh.stash), contentsOf(old.stash));
  assert.deepEqual([old.stash.notes(), fresh.stash.notes()], [[], []]);
});

test('what that guest and the account each changed meanwhile is kept or offered back', async () => {
  const [old, fresh] = [await member(), await guest()];
  const { project, task } = fill(old);
  await restore(fresh, await backUp(old));
  const [copy] = fresh.stash.list('project');
  server.clock.advance(60_000);
  fresh.edit('project', copy.id, { character: 'Fern' });
  fresh.edit('task', fresh.stash.list('task')[0].id, { title: 'Short wig' });
  fresh.save('task', { projectId: copy.id, title: 'Staff' });
  server.clock.advance(60_000);
  old.edit('task', task.id, { title: 'Long wig' });
  await syncAll(old);

  await fresh.signIn(old.account);
  await syncAll(fresh, fresh, old);
  const { character, coverKey } = old.stash.get('project', project.id);
  assert.deepEqual([character, coverKey], ['Fern', project.coverKey]);
  assert.deepEqual([titles(old), old.stash.tasksOf(project.id).length], [['Long wig', 'Staff'], 2]);
  assert.deepEqual(counts(fresh), counts(old));
  assert.deepEqual(
    fresh.stash.notes().map(({ record }) => [record.id, record.title ?? record.character]),
    [
      [task.id, 'Short wig'],
      [project.id, 'Frieren'],
    ]
  );
});

test('obeys the limits on active projects and on events', async () => {
  const [old, fresh] = [await guest(), await guest()];
  for (let count = 0; count < 7; count++) {
    for (const device of [old, fresh])
      device.save('project', { character: 'Fern', currency: 'USD' });
    old.save('eventPlan', { going: true, event: EVENT });
  }
  const plan = await restore(fresh, await backUp(old));
  assert.deepEqual([plan.archived, plan.notGoing], [4, 2]);
  assert.equal(fresh.stash.list('project').filter(({ archived }) => !archived).length, 10);
  assert.equal(fresh.stash.list('eventPlan').filter(({ going }) => going).length, 5);
});

test('a picture that the backup lacks is reported, and leaves no dead link', async () => {
  const [old, fresh] = [await guest(), await guest()];
  old.images.delete(fill(old).project.coverKey);
  assert.equal((await restore(fresh, await backUp(old))).lostPictures, 1);
  assert.deepEqual(fresh.stash.list('task')[0].imageKeys, []);
});

test('holds one picture at a time, and stopping changes nothing', async () => {
  const [old, fresh] = [await guest(), await guest()];
  fill(old);
  for (const key of old.images.keys()) old.images.set(key, new Uint8Array(500_000));
  const file = await backUp(old);
  const reads = [];
  const onProgress = (done) => assert.equal(done, 0, 'Stopped');
  await assert.rejects(
    restore(fresh, file, { onProgress, onRead: (size) => reads.push(size) }),
    /Stopped/
  );
  assert.equal(Math.max(...reads), 500_000);
  assert.deepEqual([counts(fresh), fresh.images.size], [[0, 0, 0, 0, 0, 0], 0]);
});

test('a damaged file is restored whole or not at all', async () => {
  const old = await guest();
  fill(old);
  const file = await backUp(old);
  const place = fc.nat(file.length - 1);
  const flipped = fc.tuple(place, fc.integer({ min: 1, max: 255 })).map(([at, bits]) => {
    const bytes = Buffer.from(file);
    bytes[at] ^= bits;
    return bytes;
  });
  const damaged = fc.oneof(
    flipped,
    flipped,
    place.map((at) => file.subarray(0, at)),
    fc.uint8Array()
  );
  const property = fc.asyncProperty(damaged, async (bytes) => {
    const device = await guest();
    const error = await restore(device, bytes).then(
      () => null,
      (refusal) => refusal
    );
    if (!error) return assertWhole(device);
    assert.equal(error.name, 'BackupError');
    assert.deepEqual([counts(device), device.images.size], [[0, 0, 0, 0, 0, 0], 0]);
  });
  await fc.assert(property, { seed: 4, numRuns: Number(process.env.FUZZ_RUNS ?? 200) });
});

test('names a backup from a newer app, a bad record and another kind of archive', async () => {
  const device = await guest();
  const stored = JSON.parse(Buffer.from(unzipSync(await backUp(device))['records.json']));
  function archiveOf(changes) {
    const records = strToU8(JSON.stringify({ ...stored, ...changes }));
    const checksums = strToU8(JSON.stringify({ 'records.json': checksumOf(records) }));
    return zipSync({ 'records.json': records, 'checksums.json': checksums }, { level: 0 });
  }
  await assert.rejects(restore(device, archiveOf({ version: 2 })), { code: 'newer' });
  await assert.rejects(restore(device, archiveOf({ records: { task: [{}] } })), {
    code: 'damaged',
  });
  await assert.rejects(restore(device, zipSync({ 'a.txt': strToU8('a') })), {
    code: 'not_a_backup',
  });
});
