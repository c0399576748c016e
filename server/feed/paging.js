import { z } from 'zod';

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^[\dTZ:.-]{24}_[\da-f-]{36}$/i)
    .optional(),
});

/** One page, newest first. The cursor names a row, so new rows do not shift later pages. */
export async function pageOf(query, table, { cursor, size }) {
  const order = [`${table}.createdAt`, `${table}.id`];
  const rows = await query
    .$if(Boolean(cursor), (rest) =>
      rest.where((eb) => eb(eb.refTuple(...order), '<', eb.tuple(...cursor.split('_'))))
    )
    .orderBy(order[0], 'desc')
    .orderBy(order[1], 'desc')
    .limit(size + 1)
    .execute();
  const last = rows.length > size ? rows[size - 1] : null;
  return { rows: rows.slice(0, size), cursor: last && `${last.createdAt}_${last.id}` };
}
