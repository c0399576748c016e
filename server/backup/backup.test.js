import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { loadConfig } from '../config.js';
import { projectEdit, pushEdits, taskEdit } from '../testing/edits.js';
import { lastingStorage } from '../testing/freshStorage.js';
import { httpClient } from '../testing/httpClient.js';
import { smallJpeg } from '../testing/pictures.js';
import { pull } from '../testing/records.js';
import { spawnCommand } from '../testing/serverProcess.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { backUp, moveFrom, restore } from './folders.js';

async function setUp(t, settings) {
  const scratch = await mkdtemp(path.join(tmpdir(), 'cosplay-backup-'));
  const [before, after] = [await lastingStorage(), await lastingStorage()];
  const servers = [];
  async function start(env) {
    servers.push(await startTestServer({ env }));
    return servers.at(-1);
  }
  t.after(async () => {
    for (const server of servers) await server.close();
    await Promise.all([before.remove(), after.remove(), rm(scratch, { recursive: true })]);
  });

  const server = await start({ ...before.env, ...settings });
  const account = await signUp(server);
  const { key } = (await account.post('/media', await smallJpeg())).body;
  const project = projectEdit({ coverKey: key, character: 'フリーレン 🪄' });
  await pushEdits(account, project, ...Array.from({ length: 600 }, () => taskEdit(project)));
  const sameDeviceOn = async (env) => httpClient((await start(env)).url, account.token);
  const folder = path.join(scratch, 'monday');
  return { server, account, key, project, folder, emptyEnv: after.env, sameDeviceOn };
}

test('the commands back up a running server and restore it, and devices are told to start over', async (t) => {
  const { server, account, key, project, folder, emptyEnv, sameDeviceOn } = await setUp(t);
  const backedUp = await pull(account);
  const backup = await spawnCommand(server.env, ['backup', folder]).exited;
  assert.match(backup.output, /^Copied \d+ rows and 2 image files\.$/);
  await pushEdits(account, taskEdit(project, { title: 'After the backup' }));
  const { cursor } = await pull(account);

  assert.deepEqual(await spawnCommand(emptyEnv, ['restore', folder]).exited, backup);
  const device = await sameDeviceOn(emptyEnv);
  for (const since of [backedUp.cursor, cursor]) {
    const { reset, changes } = await pull(device, since);
    assert.deepEqual({ reset, changes }, { reset: true, changes: backedUp.changes });
  }
  assert.deepEqual(
    (await device.get(`/media/${key}`)).body,
    (await account.get(`/media/${key}`)).body
  );
});

test("a SQLite server's data moves to other storage, and devices carry on", async (t) => {
  const { server, account, key, project, emptyEnv, sameDeviceOn } = await setUp(t, {
    DATABASE_URL: '',
    S3_URL: '',
  });
  const { cursor } = await pull(account);
  await moveFrom(await loadConfig(emptyEnv), server.env.DATA_DIR);

  const device = await sameDeviceOn(emptyEnv);
  await pushEdits(device, taskEdit(project, { title: 'After the move' }));
  const { reset, changes } = await pull(device, cursor);
  assert.deepEqual([reset, changes.map(({ record }) => record.title)], [false, ['After the move']]);
  assert.equal((await pull(device)).changes.length, 602);
  assert.equal((await device.get(`/media/${key}?size=thumb`)).status, 200);
});

test('nothing is overwritten, and a wrong folder is named', async (t) => {
  const { server, folder } = await setUp(t);
  const { config } = server.app;
  await assert.rejects(restore(config, folder), /monday holds no planner\.sqlite/);
  await backUp(config, folder);
  await assert.rejects(backUp(config, folder), /monday exists/);
  await assert.rejects(restore(config, folder), /already holds accounts/);
});
