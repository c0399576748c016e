import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startMailbox } from './auth/testing/mailbox.js';
import { projectEdit, pushEdits, taskEdit } from './testing/edits.js';
import { freshStorage, needs } from './testing/freshStorage.js';
import { smallJpeg } from './testing/pictures.js';
import { pull } from './testing/records.js';
import { signUp } from './testing/signUp.js';
import { startTestServer } from './testing/startTestServer.js';
import { sendBadInput } from './testing/stress/badInput.js';
import { killDuringWrites } from './testing/stress/killDuringWrites.js';
import { relayTo } from './testing/stress/relay.js';
import { until } from './testing/until.js';

const outcome = ({ status, body }) => [status, body.code];

async function start(t, env) {
  const server = await startTestServer({ env });
  t.after(server.close);
  return { server, account: await signUp(server, { plan: 'pro' }) };
}

/** A server that reaches one service through a relay, which the test can cut. */
async function startWithRelay(t, setting, serviceUrl) {
  const storage = await freshStorage();
  const relay = await relayTo(serviceUrl ?? storage.env[setting]);
  const started = await start(t, { ...storage.env, [setting]: relay.url });
  t.after(relay.cut);
  t.after(storage.remove);
  return { ...started, relay };
}

test('killing the server loses nothing that it acknowledged', async () => {
  assert.match(await killDuringWrites(2), /^2 kills lost none/);
});

test('bad input to any route gets a 4xx with a message', async (t) => {
  const { server, account } = await start(t);
  const { sent, mishandled } = await sendBadInput(server, account.token, { bodySize: 600_000 });
  assert.deepEqual(mishandled, []);
  assert.ok(sent > 50);
});

test('brackets, commas and quotes inside text do not count as nesting', async (t) => {
  const { account } = await start(t);
  const project = projectEdit();
  const notes = '\\"[{,'.repeat(300) + '\\';
  await pushEdits(account, project, taskEdit(project, { notes }), taskEdit(project, { notes }));
  assert.equal(
    (await pull(account)).changes.filter(({ record }) => record.notes === notes).length,
    2
  );
});

test('a full SQLite database refuses a whole batch, still reads, and recovers', async (t) => {
  const { server, account } = await start(t, { DATABASE_URL: '' });
  const project = projectEdit();
  const edits = [project, ...Array.from({ length: 200 }, () => taskEdit(project))];
  await sql`pragma max_page_count = 1`.execute(server.db);
  assert.deepEqual(outcome(await account.post('/sync', { edits })), [507, 'server_full']);
  assert.deepEqual((await pull(account)).changes, []);
  await sql`pragma max_page_count = 100000`.execute(server.db);
  await pushEdits(account, ...edits);
  assert.equal((await pull(account)).changes.length, 201);
});

test('without its mail server, sign-in says so, and works when it is back', async (t) => {
  const mailbox = await startMailbox();
  const { server, relay } = await startWithRelay(t, 'SMTP_URL', mailbox.url);
  t.after(mailbox.close);
  const askForCode = () => server.post('/auth/email-code', { email: 'ren@example.com' });

  relay.cut();
  const { status, body } = await askForCode();
  assert.equal(status, 503);
  assert.match(body.message, /mail/i);
  await relay.mend();
  assert.equal((await askForCode()).status, 202);
});

test(
  'without S3, images say so and take no quota, and edits go on',
  needs('TEST_S3_URL'),
  async (t) => {
    const { server, account, relay } = await startWithRelay(t, 'S3_URL');
    const photo = await smallJpeg();
    const { key, bytes } = (await account.post('/media', photo)).body;

    relay.cut();
    assert.deepEqual(outcome(await account.post('/media', photo)), [503, 'storage_unavailable']);
    assert.deepEqual(outcome(await account.get(`/media/${key}`)), [503, 'storage_unavailable']);
    assert.equal((await account.get('/me')).body.storageUsedBytes, bytes);
    await pushEdits(account, projectEdit());
    assert.ok(!server.lines.join().includes(new URL(relay.url).password));

    await relay.mend();
    assert.equal((await account.post('/media', photo)).status, 200);
    assert.equal((await account.get(`/media/${key}`)).status, 200);
  }
);

test(
  'without PostgreSQL, calls say so, and a waiting device still hears of the next edit',
  needs('TEST_DATABASE_URL'),
  async (t) => {
    const { server, account, relay } = await startWithRelay(t, 'DATABASE_URL');
    const edits = [projectEdit()];
    const waiting = account.get('/sync?wait=50');
    await until(() => server.app.waker.countWaiting() === 1);
    // A later read has come back, so the waiting request's own is over.
    await pull(account);

    relay.cut();
    assert.deepEqual(outcome(await account.post('/sync', { edits })), [
      503,
      'database_unavailable',
    ]);
    assert.deepEqual(outcome(await server.get('/health')), [503, 'database_unavailable']);

    await relay.mend();
    await pushEdits(account, ...edits);
    assert.equal((await waiting).body.changes.length, 1);
  }
);
