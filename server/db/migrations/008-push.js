const required = (column) => column.notNull();
const aUser = (column) => column.notNull().references('user.id').onDelete('cascade');

export async function up(db) {
  await db.schema
    .createTable('deviceToken')
    .addColumn('token', 'text', (column) => column.notNull().primaryKey())
    .addColumn('userId', 'text', aUser)
    .addColumn('platform', 'text', required)
    .addColumn('registeredAt', 'text', required)
    .execute();
  await db.schema.createIndex('deviceTokenByUser').on('deviceToken').column('userId').execute();
  await db.schema
    .createIndex('projectMemberByProject')
    .on('projectMember')
    .column('projectId')
    .execute();

  // The task version that each person last announced in each project, so a repeat tells nobody.
  await db.schema
    .createTable('lastPush')
    .addColumn('senderId', 'text', aUser)
    .addColumn('projectId', 'text', required)
    .addColumn('version', 'text', required)
    .addPrimaryKeyConstraint('lastPushKey', ['senderId', 'projectId'])
    .execute();
}
