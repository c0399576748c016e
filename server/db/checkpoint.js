import { sql } from 'kysely';
import { repeat } from '../repeat.js';
import { isPostgres } from './openDatabase.js';

const EVERY_MS = 5000;

/** Empties SQLite's log between requests. Left alone, it would do so during a large write. */
export function checkpointBetweenRequests(app) {
  if (isPostgres(app.db)) return;
  const checkpoint = () => sql`pragma wal_checkpoint(passive)`.execute(app.db);
  repeat(app, 'The checkpoint of the database', EVERY_MS, checkpoint);
}
