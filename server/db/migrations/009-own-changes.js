import { sql } from 'kysely';

const counter = (column) => column.notNull().defaultTo(0);

// A record's row holds its place in its owner's numbering, so `change` is for collaborators alone.
// Its `body` is the whole change, as a device receives it.
export async function up(db) {
  await db.schema.alterTable('syncLock').addColumn('seq', 'bigint', counter).execute();
  await db.schema.alterTable('record').addColumn('seq', 'bigint', counter).execute();
  await db.schema.alterTable('record').addColumn('heldBy', 'text').execute();

  // Own numbers go on from the counter that devices have followed so far.
  await sql`insert into "syncLock" ("ownerId", "seq")
    select "userId", "seq" from "syncCounter" where true
    on conflict ("ownerId") do update set "seq" = excluded."seq"`.execute(db);
  await sql`update "record" set
    "seq" = (select "seq" from "change" where "userId" = "ownerId" and "key" = "record"."key"),
    "body" = '{"kind":"' || "kind" || '","record":' || "body" || case "state"
      when 'live' then '}'
      when 'deleted' then ',"deleted":true}'
      else ',"deleted":true,"withProject":true}' end`.execute(db);
  await sql`delete from "change" where "userId" =
    (select "ownerId" from "record" where "key" = "change"."key")`.execute(db);

  await db.schema.alterTable('change').dropColumn('heldBy').execute();
  await db.schema.createIndex('recordInOrder').on('record').columns(['ownerId', 'seq']).execute();
}
