import { Zip, ZipPassThrough, strToU8 } from 'fflate';
import { pictureKeysIn } from './contents.js';
import {
  BackupError,
  CHECKSUMS_FILE,
  FORMAT,
  MAX_BACKUP_BYTES,
  MAX_PICTURES,
  RECORDS_FILE,
  VERSION,
  pictureFile,
} from './format.js';

function startArchive(write, now) {
  const chunks = [];
  const checksums = {};
  let size = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  async function flush() {
    for (const chunk of chunks.splice(0)) {
      size += chunk.length;
      if (size > MAX_BACKUP_BYTES) throw new BackupError('too_big');
      await write(chunk);
    }
  }
  function add(name, bytes) {
    const entry = Object.assign(new ZipPassThrough(name), { mtime: now });
    zip.add(entry);
    entry.push(bytes, true);
    checksums[name] = entry.crc;
    return flush();
  }
  async function end() {
    await add(CHECKSUMS_FILE, strToU8(JSON.stringify(checksums)));
    zip.end();
    await flush();
    return size;
  }
  return { add, end };
}

/**
 * Streams a backup to `write(bytes)`, holding one picture at a time. `readPicture(key)` gives its
 * bytes, or null if it cannot be had. `onProgress(done, total)` may throw to stop.
 */
export async function writeBackup({ records, ownerId, now, readPicture, write, onProgress }) {
  const keys = pictureKeysIn(records);
  if (keys.length > MAX_PICTURES) throw new BackupError('too_big');
  const archive = startArchive(write, now);
  const contents = { format: FORMAT, version: VERSION, createdAt: now.toISOString(), ownerId };
  await archive.add(RECORDS_FILE, strToU8(JSON.stringify({ ...contents, records })));

  let missingPictures = 0;
  for (const [index, key] of keys.entries()) {
    await onProgress?.(index, keys.length);
    const bytes = await readPicture(key);
    if (bytes) await archive.add(pictureFile(key), bytes);
    else missingPictures += 1;
  }
  return { bytes: await archive.end(), missingPictures };
}
