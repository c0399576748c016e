import pLimit from 'p-limit';
import { withDatabase } from '../db/withDatabase.js';
import { fileName, openFileStore, SIZES } from '../media/fileStore.js';
import { OperatorError } from '../OperatorError.js';
import { batchesOf, copyTables } from './copyTables.js';

const FILES_AT_ONCE = 8;

async function copyFiles(snapshot, from, to) {
  const limit = pLimit(FILES_AT_ONCE);
  const counts = { files: 0, missingFiles: 0 };
  async function copy(name) {
    const bytes = await from.read(name);
    if (bytes) await to.write(name, bytes);
    counts[bytes ? 'files' : 'missingFiles'] += 1;
  }
  for await (const images of batchesOf(snapshot, 'image')) {
    const stored = images.filter(({ fileId }) => fileId);
    await limit.map(
      stored.flatMap(({ fileId }) => SIZES.map((size) => fileName(fileId, size))),
      copy
    );
  }
  return counts;
}

async function refuseUnlessEmpty(db) {
  if (!(await db.selectFrom('user').select('id').limit(1).executeTakeFirst())) return;
  throw new OperatorError(
    'The destination already holds accounts, and nothing was changed. Set DATA_DIR or DATABASE_URL to an empty one.'
  );
}

/**
 * Copies one moment of a server's database and images to empty storage, of either kind on either
 * side. The rows commit together, last, with whatever `finish(trx)` changes.
 */
export function copyStorage(from, to, finish = () => {}) {
  async function copy(snapshot, trx) {
    await refuseUnlessEmpty(trx);
    const rows = await copyTables(snapshot, trx);
    const fileCounts = await copyFiles(snapshot, openFileStore(from), openFileStore(to));
    await finish(trx);
    return { rows, ...fileCounts };
  }
  return withDatabase(from, (source) =>
    withDatabase(to, (target) =>
      source
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((snapshot) => target.transaction().execute((trx) => copy(snapshot, trx)))
    )
  );
}
