// Building a query takes longer than running a short one, so the busiest are built only once.
import { CompiledQuery } from 'kysely';
import { inChunks } from './inChunks.js';

// Few enough that the statement is short, and so is kept once it is prepared.
const VALUES_AT_ONCE = 600;

/** Gives the store of built queries for a database, or for any transaction on it. */
function perDatabase() {
  const stores = new WeakMap();
  return (db) => {
    const { adapter } = db.getExecutor();
    if (!stores.has(adapter)) stores.set(adapter, {});
    return stores.get(adapter);
  };
}

/**
 * Returns `(db, ...values)`, which resolves to the rows of `build(db, ...values)`. `build` is
 * given symbols in place of the values, so the query's shape cannot depend on them.
 */
export function builtOnce(build) {
  const slots = Array.from({ length: build.length - 1 }, () => Symbol());
  const storeOf = perDatabase();
  return async (db, ...values) => {
    const { sql, parameters } = (storeOf(db).query ??= build(db, ...slots).compile());
    const filled = parameters.map((one) =>
      slots.includes(one) ? values[slots.indexOf(one)] : one
    );
    return (await db.executeQuery(CompiledQuery.raw(sql, filled))).rows;
  };
}

/**
 * Returns `(trx, rows, shared)`, which runs `build(trx, rows, shared)` over any number of rows. The
 * query's parameters must be the values of each row and then those of `shared`, in that order,
 * under the same names on every call, and none undefined.
 */
export function rowWriter(build) {
  const storeOf = perDatabase();
  function write(trx, rows, shared) {
    const sql = (storeOf(trx)[rows.length] ??= build(trx, rows, shared).compile().sql);
    const values = [].concat(...rows.map(Object.values), Object.values(shared));
    return trx.executeQuery(CompiledQuery.raw(sql, values));
  }
  return async (trx, rows, shared = {}) => {
    if (rows.length === 0) return;
    const size = Math.floor(VALUES_AT_ONCE / Object.keys(rows[0]).length);
    await inChunks(rows, (some) => write(trx, some, shared), size);
  };
}
