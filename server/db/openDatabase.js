import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Kysely, PostgresAdapter, PostgresDialect, SqliteAdapter, SqliteDialect } from 'kysely';
import { LruMap } from 'toad-cache';
import { OperatorError } from '../OperatorError.js';

export const SQLITE_FILE = 'planner.sqlite';

// Inside the 20 seconds that the app waits, so that it hears the cause.
const QUERY_TIMEOUT_MS = 15_000;
// A commit writes whole pages, and a task with its columns just fits one of these. A database keeps
// the size that it was made with.
const PAGE_BYTES = 1024;
// Only a burst of writes gets this far between two runs of checkpoint.js.
const LOG_PAGES = 16_000;
const STATEMENTS_KEPT = 500;
const LONGEST_STATEMENT_KEPT = 3000;

export const usesPostgres = ({ databaseUrl }) => Boolean(databaseUrl) && databaseUrl !== ':memory:';

/** Whether a database, or a transaction on it, is PostgreSQL. */
export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

export const postgresOptions = ({ databaseUrl }) => ({
  connectionString: databaseUrl,
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
});

/** Kysely prepares each statement anew, which costs about as much as running a short one. */
function reuseStatements(database) {
  const statements = new LruMap(STATEMENTS_KEPT);
  const prepare = database.prepare.bind(database);
  database.prepare = (text) => {
    const statement = statements.get(text) ?? prepare(text);
    if (text.length <= LONGEST_STATEMENT_KEPT) statements.set(text, statement);
    return statement;
  };
}

// Kysely migrates SQLite outside a transaction, so a stop halfway would leave half a migration.
class AtomicSqliteAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class AtomicSqliteDialect extends SqliteDialect {
  createAdapter = () => new AtomicSqliteAdapter();
}

async function sqliteDialect({ databaseUrl, dataDir }) {
  const { default: SQLite } = await import('better-sqlite3');
  if (!databaseUrl) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new SQLite(databaseUrl ?? path.join(dataDir, SQLITE_FILE));
  database.pragma(`page_size = ${PAGE_BYTES}`);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma(`wal_autocheckpoint = ${LOG_PAGES}`);
  // A statement of many rows would otherwise copy each page it touches to a temporary file.
  database.pragma('temp_store = MEMORY');
  database.pragma('foreign_keys = ON');
  reuseStatements(database);
  return new AtomicSqliteDialect({ database });
}

/** The pool would lend out a connection whose query timed out, with that query still blocking it. */
const endingOnTimeout = (Client) =>
  class extends Client {
    query(...args) {
      return super.query(...args)?.catch((error) => {
        if (error.message === 'Query read timeout') this.end();
        throw error;
      });
    }
  };

async function postgresDialect(config, { queryTimeout = QUERY_TIMEOUT_MS }) {
  const { default: pg } = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    ...postgresOptions(config),
    query_timeout: queryTimeout,
    Client: endingOnTimeout(pg.Client),
  });
  // Unheard, a dropped connection would end the process. The query that meets it reports it.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  await pool.query('select 1');
  return new PostgresDialect({ pool });
}

export async function openDatabase(config, options = {}) {
  const [setting, openDialect] = usesPostgres(config)
    ? ['DATABASE_URL', postgresDialect]
    : ['DATA_DIR', sqliteDialect];
  try {
    return new Kysely({ dialect: await openDialect(config, options) });
  } catch (cause) {
    throw new OperatorError(
      `Cannot open the database at ${setting}: ${cause.message || cause.code}`,
      { cause }
    );
  }
}
