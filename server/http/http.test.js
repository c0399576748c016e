import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';

const SCRIPT = `index-${'0a'.repeat(16)}.js`;
// An installed package is often under a hidden folder, such as ~/.npm.
const folder = await mkdtemp(path.join(tmpdir(), '.cosplay-web-'));
const root = path.join(folder, 'dist');
await mkdir(root);
await writeFile(path.join(folder, 'outside.txt'), 'private');
await writeFile(path.join(root, 'index.html'), '<title>Planner</title>');
await writeFile(path.join(root, SCRIPT), 'start()');
await writeFile(path.join(root, `${SCRIPT}.br`), brotliCompressSync('start()'));

const server = await startTestServer({ env: { WEB_DIR: root } });
after(() => server.close().then(() => rm(folder, { recursive: true })));

test("the app's page is at / and under /app/, is never stale, and runs only its own scripts", async () => {
  for (const url of ['/', '/app', '/app/projects/42']) {
    const { body, headers } = await server.get(url);
    assert.deepEqual([body, headers.get('cache-control')], ['<title>Planner</title>', 'no-cache']);
    assert.match(headers.get('content-security-policy'), /script-src 'self' 'wasm-unsafe-eval';/);
  }
});

test('a hashed file is sent precompressed and kept for good', async () => {
  const { body, headers } = await server.get(`/${SCRIPT}`, {
    headers: { 'accept-encoding': 'br' },
  });
  assert.deepEqual([String(body), headers.get('content-encoding')], ['start()', 'br']);
  assert.match(headers.get('cache-control'), /immutable/);
});

test("an account's answers are never cached", async () => {
  const { token } = await signUp(server);
  const { status, headers } = await server.get('/me', { token });
  assert.deepEqual([status, headers.get('cache-control')], [200, 'no-store']);
});

test('other addresses get a refusal, and no file from outside the build', async () => {
  const { status, body } = await server.get('/nothing-here');
  assert.deepEqual([status, body.code], [404, 'not_found']);
  for (const url of [
    '/..%2foutside.txt',
    '/%2e%2e%5coutside.txt',
    '/%zz',
    `/${'x'.repeat(5000)}`,
  ]) {
    const answer = await server.get(url);
    assert.ok(answer.status >= 400 && answer.status < 500 && answer.body.message, url);
  }
});

test('the OpenAPI description gives each route its schemas and says who may call it', async () => {
  const { paths } = (await server.get('/openapi.json')).body;
  assert.ok(paths['/sync'].post.requestBody.content['application/json'].schema.properties.edits);
  assert.deepEqual(paths['/media/{key}'].get.security, [{ bearer: [] }]);
  assert.deepEqual(paths['/health'].get.security, []);
  const operations = Object.entries(paths).flatMap(([url, methods]) =>
    Object.values(methods).map(({ summary }) => [url, summary])
  );
  assert.deepEqual(
    operations.filter(([, summary]) => !summary),
    []
  );
});
