import { sql } from 'kysely';
import { isPostgres } from '../db/openDatabase.js';
import { withDatabase } from '../db/withDatabase.js';

// Times a table's columns, this stays under both databases' limits on parameters.
const BATCH = 500;

/** Tables in the order that the migrations make them, which puts each after those it refers to. */
async function tableNames() {
  const tables = await withDatabase({ databaseUrl: ':memory:' }, (blank) =>
    blank
      .selectFrom('sqlite_schema')
      .select('name')
      .where('type', '=', 'table')
      .where('name', 'not like', 'kysely_%')
      .orderBy('rowid')
      .execute()
  );
  return tables.map(({ name }) => name);
}

async function* postgresBatches(trx, table) {
  await sql`declare batches cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(BATCH)} from batches`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(trx);
}

async function* sqliteBatches(trx, table) {
  let rows = [];
  for await (const row of trx.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) < BATCH) continue;
    yield rows;
    rows = [];
  }
  if (rows.length > 0) yield rows;
}

/** A table's rows, some hundreds at a time. */
export const batchesOf = (trx, table) =>
  (isPostgres(trx) ? postgresBatches : sqliteBatches)(trx, table);

/** Replaces every table's rows with the source's, and returns how many were copied. */
export async function copyTables(source, target) {
  const tables = await tableNames();
  let copied = 0;
  for (const table of [...tables].reverse()) await target.deleteFrom(table).execute();
  for (const table of tables) {
    for await (const rows of batchesOf(source, table)) {
      await target.insertInto(table).values(rows).execute();
      copied += rows.length;
    }
  }
  return copied;
}
