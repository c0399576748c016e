import { CompiledQuery } from 'kysely';

// Few enough that the statement is short, and so is kept once it is prepared.
const ROWS_PER_STATEMENT = 50;

/**
 * Returns `(trx, rows)`, which runs `build(trx, rows)` over any number of rows. The rows must hold
 * the same columns in the same order, and be its only parameters: building a query takes longer
 * than running it, so each length is built once.
 */
export function rowWriter(build) {
  const textsByDialect = new WeakMap();

  function textFor(trx, rows) {
    const { adapter } = trx.getExecutor();
    if (!textsByDialect.has(adapter)) textsByDialect.set(adapter, []);
    return (textsByDialect.get(adapter)[rows.length] ??= build(trx, rows).compile().sql);
  }

  return async (trx, rows) => {
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      const some = rows.slice(start, start + ROWS_PER_STATEMENT);
      const values = [].concat(...some.map(Object.values));
      await trx.executeQuery(CompiledQuery.raw(textFor(trx, some), values));
    }
  };
}
