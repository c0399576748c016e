import assert from 'node:assert/strict';
import { appendFile, mkdtemp, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import { projectEdit, pushEdits, taskEdit } from '../../server/testing/edits.js';
import { noisyJpeg } from '../../server/testing/pictures.js';
import { pull } from '../../server/testing/records.js';
import { startServerProcess } from '../../server/testing/serverProcess.js';
import { signInByEmail } from '../../server/testing/signInByEmail.js';

const LARGEST_DISK = 200_000_000;

async function fill(file) {
  try {
    for (;;) await appendFile(file, Buffer.alloc(65_536));
  } catch (error) {
    if (error.code !== 'ENOSPC') throw error;
  }
}

/** Fills a small file system under a running server, then frees it again. */
export async function fillDisk(mountPoint) {
  const { blocks, bsize } = await statfs(mountPoint);
  assert.ok(blocks * bsize <= LARGEST_DISK, `${mountPoint} is over 200 MB, so it is not filled.`);
  const dataDir = await mkdtemp(path.join(mountPoint, 'planner-'));
  const server = await startServerProcess({ DATA_DIR: dataDir });
  try {
    const account = await signInByEmail(server, 'full@example.com');
    const [project, photo] = [projectEdit(), await noisyJpeg(500)];
    const edits = Array.from({ length: 500 }, () => taskEdit(project));
    await pushEdits(account, project);

    await fill(path.join(dataDir, 'filler'));
    for (const { status, body } of [
      await account.post('/sync', { edits }),
      await account.post('/media', photo),
    ]) {
      assert.deepEqual([status, body.code], [507, 'server_full']);
    }
    assert.equal((await pull(account)).changes.length, 1);

    await rm(path.join(dataDir, 'filler'));
    await pushEdits(account, ...edits);
    const { bytes } = (await account.post('/media', photo)).body;
    assert.equal((await account.get('/me')).body.storageUsedBytes, bytes);
    return 'a full disk refused edits and images with 507, kept reading, and recovered';
  } finally {
    await server.stop();
    await rm(dataDir, { recursive: true });
  }
}
