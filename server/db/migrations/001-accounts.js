const required = (column) => column.notNull();
const primary = (column) => column.notNull().primaryKey();
const ownedByUser = (column) => column.notNull().references('user.id').onDelete('cascade');

export async function up(db) {
  await db.schema
    .createTable('user')
    .addColumn('id', 'text', primary)
    .addColumn('username', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('avatarKey', 'text')
    .addColumn('bio', 'text', (column) => column.notNull().defaultTo(''))
    .addColumn('socials', 'text', (column) => column.notNull().defaultTo('[]'))
    .addColumn('showcaseProjectIds', 'text', (column) => column.notNull().defaultTo('[]'))
    .addColumn('shareSlug', 'text', (column) => column.unique())
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('plan', 'text', (column) => column.notNull().defaultTo('free'))
    .addColumn('planExpiresAt', 'text')
    .addColumn('trialStartedAt', 'text')
    .addColumn('storageUsedBytes', 'bigint', (column) => column.notNull().defaultTo(0))
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('session')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await db.schema.createIndex('sessionByUser').on('session').column('userId').execute();

  await db.schema
    .createTable('emailCode')
    .addColumn('addressHash', 'text', primary)
    .addColumn('codeHash', 'text', required)
    .addColumn('guesses', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema
    .createTable('passkey')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('credentialId', 'text', (column) => column.notNull().unique())
    .addColumn('publicKey', 'text', required)
    .addColumn('counter', 'bigint', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('lastUsedAt', 'text')
    .execute();
  await db.schema.createIndex('passkeyByUser').on('passkey').column('userId').execute();

  // `userId` has no foreign key: it may name an account that this ceremony is about to create.
  await db.schema
    .createTable('passkeyChallenge')
    .addColumn('challenge', 'text', primary)
    .addColumn('purpose', 'text', required)
    .addColumn('userId', 'text')
    .addColumn('username', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema
    .createTable('allowance')
    .addColumn('keyHash', 'text', primary)
    .addColumn('used', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
}
