import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import SQLite from 'better-sqlite3';
import { moveFrom } from '../backup/folders.js';
import { loadConfig } from '../config.js';
import { fileName, openFileStore, SIZES } from '../media/fileStore.js';
import { listReports } from '../reports/queries.js';
import { lastingStorage } from '../testing/freshStorage.js';
import { httpClient } from '../testing/httpClient.js';
import { smallJpeg } from '../testing/pictures.js';
import { aProject, pull, push } from '../testing/records.js';
import { signInAgain } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { SQLITE_FILE } from './openDatabase.js';
import { withDatabase } from './withDatabase.js';

// Where the owner's device had got to when the database was saved.
const CURSOR = '1094645198bf.23.23';
const NEXT_DAY = '2027-01-07T12:00:00.000Z';

async function openSaved() {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'cosplay-version1-'));
  after(() => rm(dataDir, { recursive: true }));
  const saved = new SQLite(path.join(dataDir, SQLITE_FILE));
  saved.pragma('synchronous = OFF');
  saved.exec(await readFile(new URL('./testing/version1.sql', import.meta.url), 'utf8'));
  return { dataDir, saved };
}

const { dataDir, saved } = await openSaved();
// As for an account that has had notices, and has never sent an edit.
const newcomer = saved.prepare("select id from user where username = 'blocked'").get();
saved.prepare('delete from syncLock where ownerId = ?').run(newcomer.id);
const { fileId } = saved.prepare('select fileId from image').get();
saved.close();
const photo = await smallJpeg();
for (const size of SIZES) await openFileStore({ dataDir }).write(fileName(fileId, size), photo);

// The move migrates the folder, and brings it to PostgreSQL and S3 when the tests run on those.
const storage = await lastingStorage();
await moveFrom(await loadConfig(storage.env), dataDir);
const server = await startTestServer({ env: storage.env });
server.clock.set(NEXT_DAY);
after(async () => {
  await server.close();
  await storage.remove();
});

const [owner, friend] = ['owner', 'friend'].map((token) => httpClient(server.url, token));
const read = async (account, url) => (await account.get(url)).body;
const recordsOf = async (account, wanted) =>
  (await pull(account)).changes
    .filter(({ kind, deleted }) => kind === wanted && !deleted)
    .map(({ record }) => record);

test('a version 1 database migrates to the tables, columns and indexes of a new one', async () => {
  async function shapeOf(db) {
    const tables = await db.introspection.getTables();
    const named = await db.selectFrom('sqlite_schema').select('name').orderBy('name').execute();
    return { named, columns: tables.map(({ columns }) => columns.map(({ name }) => name).sort()) };
  }
  assert.deepEqual(
    await withDatabase({ dataDir }, shapeOf),
    await withDatabase({ databaseUrl: ':memory:' }, shapeOf)
  );
});

test('its accounts are still signed in, with their plan, passkey, picture and link', async () => {
  const user = await read(owner, '/me');
  assert.deepEqual([user.email, user.plan, user.trialUsed], ['owner@example.com', 'trial', true]);
  assert.equal((await read(owner, '/me/passkeys')).passkeys.length, 1);
  assert.deepEqual(await read(friend, '/media/cover-picture'), photo);
  assert.match(await read(server, `/u/${user.shareSlug}`), /Sews at night[^]*Frieren/);
});

test('its friends, comments, events and reports read back', async () => {
  const { friends, blocked } = await read(owner, '/friends');
  assert.deepEqual([friends.length, blocked.length], [1, 1]);
  const { items } = await read(friend, '/feed');
  assert.ok(items.some(({ latestComment }) => latestComment?.body === 'Lovely wig'));
  const [event] = (await read(server, '/events?city=leeds')).items;
  assert.equal(event.name, 'Spring Con');
  assert.equal((await read(friend, '/events/invitations')).invitations[0].event.id, event.id);
  const [going] = (await read(friend, `/events/${event.id}/friends`)).friends;
  assert.deepEqual([going.status, going.costumes[0].character], ['going', 'Frieren']);
  assert.equal((await listReports(server.db))[0].author, 'blocked');
});

test('its records read back, and a device carries on from its cursor', async () => {
  for (const kind of ['project', 'task', 'reference', 'eventPlan', 'achievement', 'met']) {
    assert.equal((await recordsOf(owner, kind)).length, 1, kind);
  }
  const [task] = await recordsOf(friend, 'task');
  assert.deepEqual([task.cost, task.notes], ['19.15', 'フリーレン 🪄']);
  const record = { ...task, cost: '20', updatedAt: NEXT_DAY };
  await push(friend, [{ kind: 'task', record, baseUpdatedAt: task.updatedAt }]);
  const { reset, changes } = await pull(owner, CURSOR);
  assert.deepEqual({ reset, changes }, { reset: false, changes: [{ kind: 'task', record }] });
});

test('a device that had only ever had notices gets its account’s first record', async () => {
  const account = await signInAgain(server, newcomer.id);
  await push(account, [{ kind: 'project', record: aProject() }]);
  const { reset, changes } = await pull(account, CURSOR.replaceAll('.23', '.2'));
  assert.deepEqual([reset, changes.length], [false, 1]);
});

test('a migration that stops halfway changes nothing, and can be run again', async () => {
  const { dataDir: folder, saved: database } = await openSaved();
  const open = () => withDatabase({ dataDir: folder }, () => 'opened');
  database.exec('create index recordInOrder on record (kind)');
  await assert.rejects(open(), /already exists/);
  database.exec('drop index recordInOrder').close();
  assert.equal(await open(), 'opened');
});
