import { randomBytes } from 'node:crypto';

const required = (column) => column.notNull();
const primary = (column) => column.notNull().primaryKey();
const ofUser = (column) => column.notNull().references('user.id').onDelete('cascade');

export async function up(db) {
  const index = (name, table, columns) =>
    db.schema.createIndex(name).on(table).columns(columns).execute();

  // A task's `ownerId` is its project's, and a project's `projectId`
  // is its own id. `editorId` and `deviceId` say who wrote this version.
  await db.schema
    .createTable('record')
    .addColumn('key', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('ownerId', 'text', required)
    .addColumn('projectId', 'text')
    .addColumn('state', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('editorId', 'text', required)
    .addColumn('deviceId', 'text', required)
    .addColumn('wonTie', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await index('recordByOwner', 'record', ['ownerId', 'kind']);
  await index('recordByProject', 'record', ['projectId']);

  await db.schema
    .createTable('projectMember')
    .addColumn('userId', 'text', ofUser)
    .addColumn('projectId', 'text', required)
    .addColumn('ownerId', 'text', required)
    .addPrimaryKeyConstraint('projectMemberKey', ['userId', 'projectId'])
    .execute();
  await index('projectMemberByOwner', 'projectMember', ['ownerId']);

  // The tables below have no foreign key to `user`: its checks would lock users out of order.
  await db.schema
    .createTable('change')
    .addColumn('userId', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('heldBy', 'text')
    .addPrimaryKeyConstraint('changeKey', ['userId', 'key'])
    .execute();
  await index('changeInOrder', 'change', ['userId', 'seq']);

  await db.schema
    .createTable('notice')
    .addColumn('userId', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('body', 'text', required)
    .addColumn('sentAt', 'text', required)
    .addPrimaryKeyConstraint('noticeKey', ['userId', 'hash'])
    .execute();
  await index('noticeInOrder', 'notice', ['userId', 'seq']);

  await db.schema
    .createTable('syncCounter')
    .addColumn('userId', 'text', primary)
    .addColumn('seq', 'bigint', required)
    .execute();

  await db.schema.createTable('syncLock').addColumn('ownerId', 'text', primary).execute();

  await db.schema.createTable('syncEpoch').addColumn('epoch', 'text', primary).execute();
  await db
    .insertInto('syncEpoch')
    .values({ epoch: randomBytes(6).toString('hex') })
    .execute();
}
