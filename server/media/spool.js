import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/**
 * Receives a body into a temporary file, and gives a stream of it that the caller must destroy.
 * It stops just past `maxBytes`, which is enough for the route to refuse it.
 */
export async function spool(body, maxBytes) {
  const name = path.join(tmpdir(), `cosplay-planner-upload-${randomUUID()}`);
  const file = await open(name, 'ax+', 0o600);
  try {
    // With no name, the file goes when it is closed, even by a crash.
    await rm(name);
    let size = 0;
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      await file.appendFile(chunk);
      size += chunk.length;
      if (size > maxBytes) break;
    }
    return file.createReadStream({ start: 0 });
  } catch (error) {
    await file.close();
    throw error;
  }
}
