import { migrate } from './migrate.js';
import { openDatabase } from './openDatabase.js';

/** Opens and migrates a database for the length of one job. */
export async function withDatabase(config, job) {
  const db = await openDatabase(config);
  try {
    await migrate(db);
    return await job(db);
  } finally {
    await db.destroy();
  }
}
