import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { befriend } from '../testing/befriend.js';
import { projectEdit, pushEdits } from '../testing/edits.js';
import { lastingStorage } from '../testing/freshStorage.js';
import { smallJpeg } from '../testing/pictures.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { closeReports, removeSubject } from './act.js';
import { listReports } from './queries.js';

const storage = await lastingStorage();
const server = await startTestServer({ env: storage.env });
after(() => server.close().then(storage.remove));

const MAIN = path.join(import.meta.dirname, '../main.js');
const command = (args, env = storage.env) =>
  promisify(execFile)(process.execPath, [MAIN, ...args], { env });
const inTransaction = (job) => server.db.transaction().execute(job);
const report = (account, kind, subjectId) =>
  account.post('/reports', { kind, subjectId, reason: 'spam' });

test('the operator removes a reported comment while the server runs', async () => {
  const [owner, friend] = [await signUp(server), await signUp(server)];
  await befriend(owner, friend);
  await pushEdits(owner, projectEdit());
  const comments = `/activity/${(await owner.get('/feed')).body.items[0].id}/comments`;
  const { id } = (await friend.post(comments, { body: 'Buy now' })).body;
  await friend.post(comments, { body: 'Lovely wig' });
  await report(owner, 'comment', id);

  assert.equal((await command(['remove', id])).stdout, 'The comment is deleted.\n');
  const left = (await owner.get(comments)).body.items.map(({ body }) => body);
  assert.deepEqual([left, await listReports(server.db)], [['Lovely wig'], []]);
});

test('a reported profile is left alone when dismissed, and cleared when removed', async () => {
  const [reporter, account] = [await signUp(server), await signUp(server)];
  const avatarKey = (await account.post('/media', await smallJpeg())).body.key;
  await account.patch('/me', { displayName: 'Buy now', bio: 'Buy now', avatarKey });
  const remove = () => inTransaction((trx) => removeSubject(trx, account.id, new Date()));

  await report(reporter, 'profile', account.id);
  await inTransaction((trx) => closeReports(trx, account.id));
  await assert.rejects(remove(), /has an open report/);
  assert.equal((await account.get('/me')).body.bio, 'Buy now');

  await report(reporter, 'profile', account.id);
  await remove();
  const { body: user } = await account.get('/me');
  assert.deepEqual([user.displayName, user.bio, user.avatarKey], [user.username, '', null]);
  assert.equal((await reporter.get(`/media/${avatarKey}`)).status, 404);
});

test('a mistyped DATA_DIR is named, and not taken for a server with no reports', async () => {
  const env = { DATA_DIR: path.join(storage.env.DATA_DIR, 'typo') };
  await assert.rejects(command(['reports'], env), /typo holds no planner\.sqlite/);
});
