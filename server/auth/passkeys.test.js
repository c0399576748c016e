import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { createAuthenticator } from './testing/authenticator.js';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

const server = await startTestServer({ env: { ANDROID_CERT_SHA256: FINGERPRINT } });
after(server.close);

const optionsFor = async (purpose) =>
  (await server.post('/auth/passkey/options', { purpose })).body;
const answer = (body) => server.post('/auth/passkey', body);
const signIn = async (key, origin) => answer(key.sign(await optionsFor('sign-in'), origin));

async function join() {
  const key = createAuthenticator(server.url);
  const { body } = await answer(key.create(await optionsFor('create')));
  return { key, ...body };
}

test('a passkey creates an account and signs in to it, from the web or the Android app', async () => {
  const { key, user } = await join();
  assert.equal(user.email, null);
  assert.equal((await signIn(key)).body.user.id, user.id);
  assert.equal((await signIn(key, ANDROID_ORIGIN)).body.user.id, user.id);
});

test('another site, another app and another key are refused', async () => {
  const { key } = await join();
  assert.equal((await signIn(key, 'https://other.example')).body.code, 'passkey_refused');
  assert.equal((await signIn(key, 'android:apk-key-hash:AAAA')).body.code, 'passkey_refused');

  const other = createAuthenticator(server.url);
  assert.equal((await signIn(other)).body.code, 'passkey_unknown');
  const options = await optionsFor('sign-in');
  const mixed = {
    ...key.sign(options).credential,
    response: other.sign(options).credential.response,
  };
  assert.equal((await answer({ credential: mixed })).body.code, 'passkey_refused');
});

test('a challenge works once, for five minutes, and for its own purpose', async () => {
  const { key } = await join();
  const signed = key.sign(await optionsFor('sign-in'));
  assert.deepEqual([(await answer(signed)).status, (await answer(signed)).status], [200, 400]);

  const late = key.sign(await optionsFor('sign-in'));
  server.clock.advance(5 * 60_000);
  assert.equal((await answer(late)).status, 400);

  const { body: adding } = await (await signUp(server)).post('/me/passkeys/options');
  assert.equal((await answer(createAuthenticator(server.url).create(adding))).status, 400);
});

test('a garbled credential is refused, and a repeated one makes no second account', async () => {
  const { key } = await join();
  const countUsers = async () => (await server.db.selectFrom('user').select('id').execute()).length;
  const before = await countUsers();

  for (const part of ['clientDataJSON', 'attestationObject']) {
    const body = createAuthenticator(server.url).create(await optionsFor('create'));
    body.credential.response[part] = 'garbled';
    assert.equal((await answer(body)).body.code, 'passkey_refused');
  }
  assert.equal((await answer(key.create(await optionsFor('create')))).body.code, 'passkey_taken');
  assert.equal(await countUsers(), before);
});

test('a server reached by IP address says that it has no passkeys', async (t) => {
  const onLan = await startTestServer({ env: { PUBLIC_URL: 'http://192.168.1.20:3000' } });
  t.after(onLan.close);
  const { body } = await onLan.post('/auth/passkey/options', { purpose: 'create' });
  assert.equal(body.code, 'passkeys_unavailable');
});
