export async function up(db) {
  // `checkAt` is when to ask the store again, or null once the subscription has ended for good.
  await db.schema
    .createTable('purchase')
    .addColumn('store', 'text', (column) => column.notNull())
    .addColumn('receipt', 'text', (column) => column.notNull())
    .addColumn('userId', 'text', (column) =>
      column.notNull().references('user.id').onDelete('cascade')
    )
    .addColumn('plan', 'text', (column) => column.notNull())
    .addColumn('expiresAt', 'text', (column) => column.notNull())
    .addColumn('checkAt', 'text')
    .addPrimaryKeyConstraint('purchaseKey', ['store', 'receipt'])
    .execute();
  await db.schema.createIndex('purchaseByUser').on('purchase').column('userId').execute();
  await db.schema.createIndex('purchaseByCheck').on('purchase').column('checkAt').execute();
}
