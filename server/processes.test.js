import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changed, projectEdit, pushEdits } from './testing/edits.js';
import { freshStorage } from './testing/freshStorage.js';
import { httpClient } from './testing/httpClient.js';
import { smallJpeg } from './testing/pictures.js';
import { pull } from './testing/records.js';
import { spawnCommand, startServerProcess } from './testing/serverProcess.js';
import { signInByEmail } from './testing/signInByEmail.js';
import { signUp } from './testing/signUp.js';
import { startTestServer } from './testing/startTestServer.js';
import { until } from './testing/until.js';

test('shutting down answers the requests that are waiting', async () => {
  const server = await startTestServer();
  const account = await signUp(server);
  const waiting = account.get('/sync?wait=50');
  await until(() => server.app.waker.countWaiting() === 1);
  await server.close();
  const { status, body } = await waiting;
  assert.deepEqual([status, body.changes], [200, []]);
});

test('the command exits cleanly on SIGTERM, having logged no token, slug or position', async (t) => {
  const storage = await freshStorage();
  t.after(storage.remove);
  const server = await startServerProcess({ ...storage.env, LOG_LEVEL: 'info' });
  t.after(() => server.stop());
  const account = await signInByEmail(server, 'ren@example.com');
  const { shareSlug } = (await account.get('/me')).body;
  await server.get(`/u/${shareSlug}`);
  await account.get('/events?lat=51.50731&lng=-0.12764');

  const { code, output } = await server.stop();
  assert.equal(code, 0);
  assert.match(output, /"route":"\/me"/);
  assert.deepEqual(
    [account.token, shareSlug, '51.50731'].filter((secret) => output.includes(secret)),
    []
  );
});

test('the command names a bad setting, folder or port, with no stack trace', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const [badSetting, badFolder, busyPort] = await Promise.all([
    spawnCommand({ ...server.env, PORT: 'eighty' }).exited,
    spawnCommand({ DATA_DIR: import.meta.filename }).exited,
    spawnCommand({ ...server.env, PORT: new URL(server.url).port }).exited,
  ]);
  assert.deepEqual(badSetting, { code: 1, output: 'PORT: must be a number from 0 to 65535' });
  assert.match(badFolder.output, /^Cannot open the database at DATA_DIR: EEXIST.*$/);
  assert.match(busyPort.output, /^Cannot listen on .*EADDRINUSE.*Set another PORT or HOST\.$/);
});

const skip = !process.env.TEST_DATABASE_URL && 'needs PostgreSQL: run it under .ci/with-services';

test('an edit and its image reach a device that waits on another process', { skip }, async (t) => {
  const here = await startTestServer();
  const there = await startServerProcess(here.env);
  t.after(() => there.stop().then(here.close));
  const tablet = await signUp(here);
  const phone = httpClient(there.url, tablet.token);
  const project = projectEdit();
  await pushEdits(phone, project);
  const { key } = (await phone.post('/media', await smallJpeg())).body;

  const waiting = tablet.get(`/sync?wait=50&since=${(await pull(tablet)).cursor}`);
  await until(() => here.app.waker.countWaiting() === 1);
  await pushEdits(phone, changed(project, { coverKey: key }));

  assert.deepEqual(
    (await waiting).body.changes.map(({ record }) => record.coverKey),
    [key]
  );
  assert.equal((await tablet.get(`/media/${key}`)).status, 200);
});
