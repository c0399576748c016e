import { strFromU8 } from 'fflate';
import { unzipRaw } from 'unzipit';
import { pictureKeysIn } from './contents.js';
import {
  BackupError,
  CHECKSUMS_FILE,
  MAX_ENTRY_BYTES,
  RECORDS_FILE,
  VERSION,
  checksumOf,
  checksumsSchema,
  contentsSchema,
  headerSchema,
  pictureFile,
} from './format.js';

async function listEntries({ size, read }) {
  async function readWithin(offset, length) {
    if (offset + length > size || length > MAX_ENTRY_BYTES) throw new RangeError('Past the end');
    return read(offset, length);
  }
  try {
    const { entries } = await unzipRaw({ getLength: async () => size, read: readWithin });
    return new Map(entries.map((entry) => [entry.name, entry]));
  } catch {
    throw new BackupError('not_a_backup');
  }
}

/** Runs `read`, and blames any failure on that part of the backup. */
async function reading(part, read) {
  try {
    return await read();
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('damaged', { part });
  }
}

async function bytesOf(entry) {
  if (entry.size > MAX_ENTRY_BYTES) throw new RangeError('Too large');
  return new Uint8Array(await entry.arrayBuffer());
}

function parseContents(bytes) {
  const stored = JSON.parse(strFromU8(bytes));
  if (headerSchema.parse(stored).version > VERSION) throw new BackupError('newer');
  return contentsSchema.parse(stored);
}

/**
 * Opens a file, `{size, read(offset, length)}`, without loading its pictures, and gives
 * `{createdAt, ownerId, records, pictureSizes, readPicture}`. Throws a BackupError.
 */
export async function openBackup(file) {
  const entries = await listEntries(file);
  if (!entries.has(RECORDS_FILE)) throw new BackupError('not_a_backup');
  const checksums = await reading(CHECKSUMS_FILE, async () =>
    checksumsSchema.parse(JSON.parse(strFromU8(await bytesOf(entries.get(CHECKSUMS_FILE)))))
  );
  const readChecked = (part) =>
    reading(part, async () => {
      const bytes = await bytesOf(entries.get(part));
      if (checksumOf(bytes) !== checksums[part]) throw new BackupError('damaged', { part });
      return bytes;
    });

  const absent = Object.keys(checksums).find((name) => !entries.has(name));
  if (absent) throw new BackupError('damaged', { part: absent.slice(0, 80) });
  const contents = await reading(RECORDS_FILE, async () =>
    parseContents(await readChecked(RECORDS_FILE))
  );
  const held = pictureKeysIn(contents.records).filter((key) => entries.has(pictureFile(key)));
  return {
    ...contents,
    pictureSizes: new Map(held.map((key) => [key, entries.get(pictureFile(key)).size])),
    readPicture: (key) => readChecked(pictureFile(key)),
  };
}
