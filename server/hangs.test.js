import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { sql } from 'kysely';
import { openDatabase } from './db/openDatabase.js';
import { s3Store } from './media/s3Store.js';
import { needs } from './testing/freshStorage.js';
import { signUp } from './testing/signUp.js';
import { startTestServer } from './testing/startTestServer.js';

/** A service on loopback that takes connections and never answers. */
async function startSilentService(t) {
  const service = createServer((socket) => t.after(() => socket.destroy()));
  await once(service.listen(0, '127.0.0.1'), 'listening');
  t.after(() => void service.close());
  return `127.0.0.1:${service.address().port}`;
}

test('a mail server that never answers is given up on', { timeout: 25_000 }, async (t) => {
  const host = await startSilentService(t);
  const server = await startTestServer({ env: { SMTP_URL: `smtp://${host}` } });
  t.after(server.close);
  const { status, body } = await server.post('/auth/email-code', { email: 'ren@example.com' });
  assert.deepEqual([status, body.code], [503, 'mail_unavailable']);
});

test('so is S3, also after a garbage collection', { timeout: 25_000 }, async (t) => {
  const host = await startSilentService(t);
  setFlagsFromString('--expose-gc');
  const collecting = setInterval(runInNewContext('gc'), 200);
  t.after(() => clearInterval(collecting));
  const files = s3Store(`http://key:secret@${host}/bucket`, 1500);
  await assert.rejects(files.read('wig.jpg'), { status: 503, code: 'storage_unavailable' });
});

test('a transaction that timed out is never committed', needs('TEST_DATABASE_URL'), async (t) => {
  const server = await startTestServer();
  const impatient = await openDatabase({
    databaseUrl: `${server.env.DATABASE_URL}?query_timeout=1000`,
  });
  t.after(() => impatient.destroy().then(server.close));
  const account = await signUp(server);
  const lock = sql`select pg_advisory_xact_lock(1)`;

  await server.db.transaction().execute(async (holder) => {
    await lock.execute(holder);
    const stuck = impatient.transaction().execute(async (trx) => {
      await trx.updateTable('user').set({ bio: 'Half a write' }).execute();
      await lock.execute(trx);
    });
    await assert.rejects(stuck, /timeout|not queryable/);
  });
  await impatient.transaction().execute((trx) => sql`select 1`.execute(trx));
  assert.equal((await account.get('/me')).body.bio, '');
});
