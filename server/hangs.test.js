import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { sql } from 'kysely';
import { openDatabase } from './db/openDatabase.js';
import { s3Store } from './media/s3Store.js';
import { freshStorage, needs } from './testing/freshStorage.js';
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

test('a query that hangs does not block the next one', needs('TEST_DATABASE_URL'), async (t) => {
  const storage = await freshStorage();
  const db = await openDatabase({ databaseUrl: `${storage.env.DATABASE_URL}?query_timeout=2000` });
  t.after(() => db.destroy().then(storage.remove));
  await assert.rejects(sql`select pg_sleep(60)`.execute(db), /timeout/);
  assert.deepEqual((await sql`select 1 as one`.execute(db)).rows, [{ one: 1 }]);
});
