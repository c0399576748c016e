import { sql } from 'kysely';
import { isPostgres } from './openDatabase.js';

/** Like `in`, for a JSON list of texts. As one parameter, any length shares one statement. */
export const isListed = (db, column, json) =>
  isPostgres(db)
    ? sql`${sql.ref(column)} = any(array(select json_array_elements_text(${json})))`
    : sql`${sql.ref(column)} in (select value from json_each(${json}))`;
