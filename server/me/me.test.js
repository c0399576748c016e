import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { printedCode } from '../../e2e/support/printedCode.js';
import { createAuthenticator } from '../auth/testing/authenticator.js';
import { smallJpeg } from '../testing/pictures.js';
import { aProject, aTask, editOf, push } from '../testing/records.js';
import { signInAgain, signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(server.close);

async function addPasskey(account) {
  const { body: options } = await account.post('/me/passkeys/options');
  const { body } = await account.post(
    '/me/passkeys',
    createAuthenticator(server.url).create(options)
  );
  return body.passkeys.at(-1);
}

async function setEmail(account, email) {
  await server.post('/auth/email-code', { email });
  return account.put('/me/email', { email, code: printedCode(server.lines, email) });
}

test('signing out revokes that token and no other', async () => {
  const phone = await signUp(server);
  const tablet = await signInAgain(server, phone.id);
  await phone.post('/auth/sign-out');
  assert.deepEqual([(await phone.get('/me')).status, (await tablet.get('/me')).status], [401, 200]);
});

test('the last way to sign in stays, even when the last two are removed at once', async () => {
  const account = await signUp(server);
  assert.equal((await account.delete('/me/email')).body.code, 'last_way_in');

  const passkey = await addPasskey(account);
  assert.deepEqual(Object.keys(passkey), ['id', 'createdAt', 'lastUsedAt']);
  const answers = await Promise.all([
    account.delete('/me/email'),
    account.delete(`/me/passkeys/${passkey.id}`),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('an address is added only with its code, and never taken from another account', async () => {
  const [account, other] = [await signUp(server), await signUp(server)];
  const unproved = await account.put('/me/email', { email: 'new@example.com', code: '123456' });
  assert.equal(unproved.status, 400);
  assert.equal((await setEmail(account, other.user.email)).body.code, 'email_taken');
  assert.equal((await setEmail(account, 'new@example.com')).body.email, 'new@example.com');
});

test('a guest is told what will not fit, whether or not the upload has begun', async () => {
  const account = await signUp(server, { storageUsedBytes: 499_000_000 });
  const projects = Array.from({ length: 9 }, () => aProject());
  await push(
    account,
    projects.map((project) => editOf('project', project))
  );
  const arriving = aProject();
  const stash = {
    activeProjectIds: [arriving.id, randomUUID(), randomUUID()],
    imageBytes: 3_000_000,
  };
  const overflowOf = async (who) => (await who.post('/auth/guest-upgrade', stash)).body;

  assert.deepEqual(await overflowOf(account), { projectsOver: 2, bytesOver: 2_000_000 });
  await push(account, [editOf('project', arriving)]);
  assert.equal((await overflowOf(account)).projectsOver, 2);
  assert.deepEqual(await overflowOf(await signUp(server, { plan: 'pro' })), {
    projectsOver: 0,
    bytesOver: 0,
  });
});

test('deleting an account leaves no row that names it, and no file', async () => {
  const account = await signUp(server);
  await addPasskey(account);
  await account.post('/billing/purchases', { store: 'test', receipt: `yearly.${randomUUID()}` });
  const { body: image } = await account.post('/media', await smallJpeg());
  const project = aProject({ coverKey: image.key });
  await push(account, [editOf('project', project), editOf('task', aTask(project))]);
  const stored = await server.db.selectFrom('image').selectAll().executeTakeFirstOrThrow();
  assert.ok(await server.app.media.read(stored, 'full'));

  assert.equal((await account.delete('/me')).status, 200);
  assert.equal((await account.get('/me')).status, 401);
  server.clock.advance(30 * 24 * 60 * 60_000);
  await server.app.media.sweep();

  assert.equal(await server.app.media.read(stored, 'full'), null);
  const traces = new RegExp(`${account.id}|${account.user.email}|${project.id}`);
  for (const { name } of await server.db.introspection.getTables()) {
    const rows = await server.db.selectFrom(name).selectAll().execute();
    assert.doesNotMatch(JSON.stringify(rows), traces, name);
  }
});
