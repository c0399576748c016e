import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely';
import { openDatabase, usesPostgres } from './openDatabase.js';

/** Runs each file in migrations/ that this database has not seen, in order, all or nothing. */
export async function migrate(db, config) {
  // Rewriting a large table takes longer than a request's query is allowed to.
  const untimed = usesPostgres(config) ? await openDatabase(config, { queryTimeout: 0 }) : null;
  const migrationFolder = path.join(import.meta.dirname, 'migrations');
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });
  const migrator = new Migrator({ db: untimed ?? db, provider, allowUnorderedMigrations: true });
  const { error } = await migrator.migrateToLatest();
  await untimed?.destroy();
  if (error) throw error;
}
