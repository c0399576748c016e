const required = (column) => column.notNull();
const aUser = (column) => column.notNull().references('user.id').onDelete('cascade');

export async function up(db) {
  // `pair` is both ids in order, so two people have one row whichever of them asked.
  await db.schema
    .createTable('friendship')
    .addColumn('id', 'text', (column) => column.notNull().primaryKey())
    .addColumn('pair', 'text', (column) => column.notNull().unique())
    .addColumn('requesterId', 'text', aUser)
    .addColumn('addresseeId', 'text', aUser)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  for (const [name, mine, theirs] of [
    ['friendshipByRequester', 'requesterId', 'addresseeId'],
    ['friendshipByAddressee', 'addresseeId', 'requesterId'],
  ]) {
    await db.schema.createIndex(name).on('friendship').columns([mine, 'status', theirs]).execute();
  }

  await db.schema
    .createTable('block')
    .addColumn('blockerId', 'text', aUser)
    .addColumn('blockedId', 'text', aUser)
    .addPrimaryKeyConstraint('blockKey', ['blockerId', 'blockedId'])
    .execute();
  await db.schema.createIndex('blockByBlocked').on('block').column('blockedId').execute();
}
