const required = (column) => column.notNull();
const primary = (column) => column.notNull().primaryKey();
const goesWith = (target) => (column) => column.notNull().references(target).onDelete('cascade');
const outlivesUser = (column) => column.references('user.id').onDelete('set null');

export async function up(db) {
  const index = (name, table, columns) =>
    db.schema.createIndex(name).on(table).columns(columns).execute();

  // `fact` names what is announced, so that nothing is announced twice. A `withdrawn` item keeps
  // its place and its comments, in case the deletion or the unticking is undone.
  await db.schema
    .createTable('activity')
    .addColumn('id', 'text', primary)
    .addColumn('actorId', 'text', goesWith('user.id'))
    .addColumn('fact', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('refId', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('percent', 'integer')
    .addColumn('withdrawn', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('activityOnce', ['actorId', 'fact'])
    .execute();
  await index('activityByActor', 'activity', ['actorId', 'withdrawn', 'createdAt', 'id']);
  await index('activityByRef', 'activity', ['refId', 'actorId']);

  await db.schema
    .createTable('comment')
    .addColumn('id', 'text', primary)
    .addColumn('activityId', 'text', goesWith('activity.id'))
    .addColumn('authorId', 'text', outlivesUser)
    .addColumn('body', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await index('commentInOrder', 'comment', ['activityId', 'createdAt', 'id']);
  await index('commentByAuthor', 'comment', ['authorId']);

  // `excerpt` is what was reported, as its author can change or delete it afterwards.
  await db.schema
    .createTable('report')
    .addColumn('id', 'text', primary)
    .addColumn('reporterId', 'text', outlivesUser)
    .addColumn('authorId', 'text', (column) => column.references('user.id').onDelete('cascade'))
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('excerpt', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('reportOnce', ['reporterId', 'subjectId'])
    .execute();
  await index('reportByAuthor', 'report', ['authorId']);
}
