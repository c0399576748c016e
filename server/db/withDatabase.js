import { existsSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../OperatorError.js';
import { migrate } from './migrate.js';
import { openDatabase, SQLITE_FILE, usesPostgres } from './openDatabase.js';

/** Opening a mistyped folder would make an empty database, and a command would work on that. */
export function requireExisting(config) {
  if (usesPostgres(config) || existsSync(path.join(config.dataDir, SQLITE_FILE))) return;
  throw new OperatorError(`${config.dataDir} holds no ${SQLITE_FILE}.`);
}

/** Opens and migrates a database for the length of one job. */
export async function withDatabase(config, job) {
  const db = await openDatabase(config);
  try {
    await migrate(db, config);
    return await job(db);
  } finally {
    await db.destroy();
  }
}
