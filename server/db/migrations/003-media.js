const required = (column) => column.notNull();

export async function up(db) {
  // A record can arrive before its image. It then reserves the key, with no file and no bytes.
  await db.schema
    .createTable('image')
    .addColumn('key', 'text', (column) => column.notNull().primaryKey())
    .addColumn('uploaderId', 'text', (column) => column.notNull().references('user.id'))
    .addColumn('fileId', 'text')
    .addColumn('bytes', 'integer', required)
    // Whether the bytes are part of the uploader's storageUsedBytes.
    .addColumn('counted', 'integer', required)
    .addColumn('unusedSince', 'text')
    .execute();
  await db.schema.createIndex('imageByUploader').on('image').column('uploaderId').execute();
  await db.schema.createIndex('imageByUnusedSince').on('image').column('unusedSince').execute();

  // The holder is a project, task, reference or avatar. A use that has ended keeps its row, so
  // that any member of the project can undo the removal.
  await db.schema
    .createTable('imageUse')
    .addColumn('key', 'text', (column) =>
      column.notNull().references('image.key').onDelete('cascade')
    )
    .addColumn('holderKind', 'text', required)
    .addColumn('holderId', 'text', required)
    // The project whose members may see the image, or the user for a reference or an avatar.
    .addColumn('scopeId', 'text', required)
    .addColumn('active', 'integer', required)
    .addPrimaryKeyConstraint('imageUseKey', ['key', 'holderKind', 'holderId', 'scopeId'])
    .execute();
  await db.schema.createIndex('imageUseByScope').on('imageUse').column('scopeId').execute();

  // Files that no image owns. A row goes only after its files have, so a crash strands nothing.
  await db.schema
    .createTable('strayFile')
    .addColumn('fileId', 'text', (column) => column.notNull().primaryKey())
    .addColumn('removeAfter', 'text', required)
    .execute();
}
