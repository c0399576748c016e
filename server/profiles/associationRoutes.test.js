import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../testing/startTestServer.js';

async function filesWith(env) {
  const server = await startTestServer({ env });
  const apple = await server.get('/.well-known/apple-app-site-association');
  const android = await server.get('/.well-known/assetlinks.json');
  await server.close();
  return { apple: apple.body, android: android.body };
}

test('the association files name the apps in the settings', async () => {
  const { apple, android } = await filesWith({
    APPLE_TEAM_ID: 'AB12CD34EF',
    IOS_BUNDLE_ID: 'example.planner',
    ANDROID_CERT_SHA256: `${'ab'.repeat(32)}, ${'0C:'.repeat(31)}0C`,
  });
  assert.deepEqual(apple.applinks.details[0].appIDs, ['AB12CD34EF.example.planner']);
  assert.deepEqual(apple.webcredentials.apps, ['AB12CD34EF.example.planner']);
  assert.deepEqual(android[0].target, {
    namespace: 'android_app',
    package_name: 'app.cosplayplanner',
    sha256_cert_fingerprints: [`${'AB:'.repeat(31)}AB`, `${'0C:'.repeat(31)}0C`],
  });
});

test('with no settings they trust no app', async () => {
  const apple = { applinks: { details: [] }, webcredentials: { apps: [] } };
  assert.deepEqual(await filesWith({}), { apple, android: [] });
});

test('a wrong fingerprint stops the server with its name', () =>
  assert.rejects(filesWith({ ANDROID_CERT_SHA256: 'AB:CD' }), /ANDROID_CERT_SHA256: must be/));
