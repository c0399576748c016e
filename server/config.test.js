import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig } from './config.js';
import { isPrivateAddress } from './privateAddress.js';

// These settings are only read: nothing here connects to them.
const PUBLIC = {
  HOST: '0.0.0.0',
  PUBLIC_URL: 'https://cosplay.example',
  SMTP_URL: 'smtp://mail.example',
};

test('with no settings the server is private, on loopback and port 3000', async () => {
  const { host, port, isPrivate, trustProxy } = await loadConfig({ PORT: '' });
  assert.deepEqual([host, port, isPrivate, trustProxy], ['127.0.0.1', 3000, true, false]);
});

test('loopback and LAN addresses are private, and all interfaces are not', () => {
  const privates = ['localhost', '127.0.0.1', '[::1]', '10.1.2.3', '172.31.0.9', '192.168.1.20'];
  const publics = ['0.0.0.0', '::', '172.32.0.1', '203.0.113.5', 'localhost.example', '10.example'];
  assert.deepEqual([...privates, ...publics].filter(isPrivateAddress), privates);
});

test('a public server names the setting that it lacks', async () => {
  assert.equal((await loadConfig(PUBLIC)).isPrivate, false);
  await assert.rejects(loadConfig({ ...PUBLIC, PUBLIC_URL: '' }), /PUBLIC_URL must be set/);
  await assert.rejects(loadConfig({ ...PUBLIC, SMTP_URL: '' }), /SMTP_URL must be set/);
  await assert.rejects(loadConfig({ PUBLIC_URL: PUBLIC.PUBLIC_URL }), /SMTP_URL must be set/);
  await assert.rejects(
    loadConfig({ ...PUBLIC, TEST_BILLING: '1' }),
    /TEST_BILLING|[Tt]est billing/
  );
});

test('a bad setting is named, and its value is not repeated', async () => {
  const bad = {
    PORT: 'eighty',
    PUBLIC_URL: 'https://cosplay.example/planner',
    DATABASE_URL: 'mysql://me:hunter2@localhost/db',
    S3_URL: 'https://me:hunter2@localhost',
    TRUST_PROXY: 'everyone',
  };
  for (const [name, value] of Object.entries(bad)) {
    await assert.rejects(
      loadConfig({ [name]: value }),
      ({ message }) => message.startsWith(`${name}: must`) && !message.includes('hunter2')
    );
  }
});

test('a trailing slash on PUBLIC_URL is dropped', async () => {
  const { publicUrl } = await loadConfig({ PUBLIC_URL: 'http://192.168.1.20:3000/' });
  assert.equal(publicUrl, 'http://192.168.1.20:3000');
});
