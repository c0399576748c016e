export async function up(db) {
  // A row outlives its uploader's account until the sweep has removed the files.
  await db.schema
    .createTable('media')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('uploaderId', 'text', (column) => column.notNull())
    .execute();
}
