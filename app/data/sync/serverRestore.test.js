import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { test } from 'node:test';
import { backUp, restore } from '../../../server/backup/folders.js';
import { loadConfig } from '../../../server/config.js';
import { lastingStorage } from '../../../server/testing/freshStorage.js';
import { smallJpeg } from '../../../server/testing/pictures.js';
import { startTestServer } from '../../../server/testing/startTestServer.js';
import { createTestDevice, syncAll, twoDevices } from '../testing/testDevice.js';

test('a device that had synced past a backup gives the restored server what it lost', async (t) => {
  const [lost, replacement] = [await lastingStorage(), await lastingStorage()];
  let server = await startTestServer({ env: lost.env });
  t.after(() => server.close().then(lost.remove).then(replacement.remove));
  const { a, project, task } = await twoDevices(server);
  const dropped = a.save('task', { projectId: project.id, title: 'Spare wig' });
  await syncAll(a);
  const folder = path.join(lost.env.DATA_DIR, 'backup');
  await backUp(server.app.config, folder);

  const imageKey = randomUUID();
  a.images.set(imageKey, await smallJpeg());
  a.edit('task', task.id, { status: 'done', imageKeys: [imageKey] });
  a.save('task', { projectId: project.id, title: 'Staff' });
  a.save('task', dropped, true);
  await syncAll(a);

  await server.close();
  await restore(await loadConfig(replacement.env), folder);
  server = await startTestServer({ env: { ...replacement.env, PORT: new URL(server.url).port } });
  const newPhone = await createTestDevice(server, a.account);
  await syncAll(a, newPhone);

  const tasks = newPhone.stash
    .tasksOf(project.id)
    .map(({ title, status }) => `${title}: ${status}`);
  assert.deepEqual(tasks.sort(), ['Staff: to_make', 'Wig: done']);
  assert.equal((await server.get(`/media/${imageKey}`, { token: a.account.token })).status, 200);
});
