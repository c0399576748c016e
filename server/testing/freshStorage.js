import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { openDatabase } from '../db/openDatabase.js';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;
const TEST_S3_URL = process.env.TEST_S3_URL;

async function onPostgres(statement) {
  const db = await openDatabase({ databaseUrl: TEST_DATABASE_URL });
  await statement.execute(db).finally(() => db.destroy());
}

function withPath(address, pathname) {
  const url = new URL(address);
  url.pathname = pathname(url.pathname);
  return url.href;
}

/**
 * Settings for empty storage of a test's own: in-memory SQLite and a temporary folder, or a new
 * database and a new folder of the bucket when TEST_DATABASE_URL and TEST_S3_URL are set.
 */
export async function freshStorage() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const dataDir = await mkdtemp(path.join(tmpdir(), 'cosplay-planner-'));
  if (TEST_DATABASE_URL) await onPostgres(sql`create database ${sql.id(name)}`);
  return {
    env: {
      DATA_DIR: dataDir,
      DATABASE_URL: TEST_DATABASE_URL ? withPath(TEST_DATABASE_URL, () => name) : ':memory:',
      S3_URL: TEST_S3_URL ? withPath(TEST_S3_URL, (bucket) => `${bucket}/${name}`) : '',
    },
    async remove() {
      await rm(dataDir, { recursive: true, force: true });
      if (TEST_DATABASE_URL) await onPostgres(sql`drop database ${sql.id(name)} with (force)`);
    },
  };
}

/** The same, with SQLite in a file, for data that must outlive a server. */
export async function lastingStorage() {
  const storage = await freshStorage();
  if (!TEST_DATABASE_URL) storage.env.DATABASE_URL = '';
  return storage;
}

/** Options for a test that runs only beside PostgreSQL or S3. */
export const needs = (setting) => ({
  skip: !process.env[setting] && `needs ${setting}: run it under .ci/with-services`,
});
