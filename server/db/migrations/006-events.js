const required = (column) => column.notNull();
const goesWith = (target) => (column) => column.notNull().references(target).onDelete('cascade');
const startsAtZero = (column) => column.notNull().defaultTo(0);

export async function up(db) {
  const index = (name, table, columns) =>
    db.schema.createIndex(name).on(table).columns(columns).execute();

  // `fingerprint` is the name, city and first day, so that nothing is listed twice. `x`, `y` and
  // `z` are the position on a unit sphere. An event outlives its submitter, as others plan on it.
  await db.schema
    .createTable('event')
    .addColumn('id', 'text', (column) => column.notNull().primaryKey())
    .addColumn('submitterId', 'text', (column) => column.references('user.id').onDelete('set null'))
    .addColumn('fingerprint', 'text', (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text', required)
    .addColumn('venue', 'text', required)
    .addColumn('city', 'text', required)
    .addColumn('cityKey', 'text', required)
    .addColumn('country', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('x', 'double precision')
    .addColumn('y', 'double precision')
    .addColumn('z', 'double precision')
    .addColumn('hidden', 'integer', startsAtZero)
    .execute();
  await index('eventByDate', 'event', ['startDate', 'id']);
  await index('eventByCity', 'event', ['cityKey', 'startDate', 'id']);
  await index('eventByPosition', 'event', ['z', 'x', 'y', 'endDate']);
  await index('eventBySubmitter', 'event', ['submitterId']);

  // A search reads through the cities, which are far fewer than the events.
  await db.schema
    .createTable('eventCity')
    .addColumn('cityKey', 'text', (column) => column.notNull().primaryKey())
    .execute();

  await db.schema
    .createTable('eventFlag')
    .addColumn('eventId', 'text', goesWith('event.id'))
    .addColumn('userId', 'text', goesWith('user.id'))
    .addPrimaryKeyConstraint('eventFlagKey', ['eventId', 'userId'])
    .execute();
  await index('eventFlagByUser', 'eventFlag', ['userId']);

  // Accepting is marking Going, which removes the row.
  await db.schema
    .createTable('invitation')
    .addColumn('inviteeId', 'text', goesWith('user.id'))
    .addColumn('eventId', 'text', goesWith('event.id'))
    .addColumn('inviterId', 'text', goesWith('user.id'))
    .addColumn('status', 'text', required)
    .addPrimaryKeyConstraint('invitationKey', ['inviteeId', 'eventId', 'inviterId'])
    .execute();
  await index('invitationByInviter', 'invitation', ['inviterId', 'eventId']);
  await index('invitationByEvent', 'invitation', ['eventId']);
}
