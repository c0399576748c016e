import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import { projectEdit, pushEdits, taskEdit } from '../edits.js';
import { lastingStorage } from '../freshStorage.js';
import { httpClient } from '../httpClient.js';
import { noisyJpeg } from '../pictures.js';
import { pull } from '../records.js';
import { startServerProcess } from '../serverProcess.js';
import { signInByEmail } from '../signInByEmail.js';
import { until } from '../until.js';

const TASKS_PER_BATCH = 5;

/** Repeats `write` until the connection drops. Any other failure is a finding. */
async function writeUntilCutOff(write) {
  try {
    for (;;) await write();
  } catch (error) {
    if (!['fetch failed', 'terminated'].includes(error.message)) throw error;
  }
}

async function assertNothingLost(account, acknowledged) {
  const { changes } = await pull(account);
  const storedIds = new Set(changes.map(({ record }) => record.id));
  assert.deepEqual(
    acknowledged.taskIds.filter((id) => !storedIds.has(id)),
    []
  );
  assert.equal((storedIds.size - 1) % TASKS_PER_BATCH, 0, 'a batch was stored in part');

  let storedBytes = 0;
  for (const [key, bytes] of acknowledged.images) {
    const { status, body } = await account.get(`/media/${key}`);
    // An upload that was cut off may be there or not, but never in part.
    if (bytes === null && status === 404) continue;
    assert.deepEqual([status, body.length], [200, bytes ?? body.length]);
    await sharp(body).raw().toBuffer();
    storedBytes += body.length;
  }
  assert.equal((await account.get('/me')).body.storageUsedBytes, storedBytes);
}

/** Kills the server in the middle of edits and uploads, then looks for all that it acknowledged. */
export async function killDuringWrites(kills) {
  const storage = await lastingStorage();
  const photo = await noisyJpeg(300);
  const project = projectEdit();
  const acknowledged = { taskIds: [], images: new Map() };
  let uploads = 0;
  let server = await startServerProcess(storage.env);
  try {
    let account = await signInByEmail(server, 'killed@example.com');
    const { token } = account;
    await pushEdits(account, project);

    async function edit() {
      const tasks = Array.from({ length: TASKS_PER_BATCH }, () => taskEdit(project));
      await pushEdits(account, ...tasks);
      acknowledged.taskIds.push(...tasks.map(({ record }) => record.id));
    }
    async function upload() {
      const key = randomUUID();
      acknowledged.images.set(key, null);
      const { status, body } = await account.post(`/media?key=${key}`, photo);
      assert.equal(status, 200);
      acknowledged.images.set(key, body.bytes);
      uploads += 1;
    }

    for (let kill = 0; kill < kills; kill++) {
      const uploadsBefore = uploads;
      const writing = Promise.all([edit, edit, upload, upload].map(writeUntilCutOff));
      await Promise.race([writing, until(() => uploads > uploadsBefore)]);
      // Each kill lands at a different point in the writes.
      await setTimeout((kill * 37) % 100);
      await server.stop('SIGKILL');
      await writing;
      server = await startServerProcess(storage.env);
      account = httpClient(server.url, token);
    }
    await assertNothingLost(account, acknowledged);
    return `${kills} kills lost none of ${acknowledged.taskIds.length} edits and ${uploads} images`;
  } finally {
    await server.stop();
    await storage.remove();
  }
}
