import { builtOnce } from '../db/builtOnce.js';
import { isListed } from '../db/isListed.js';
import { DELETED, LIVE, readBody, recordIn, WITH_PROJECT } from './storedBody.js';

// Projects and tasks are shared between people, so their ids are global. The other kinds belong to
// one person, and two people can use the same id (an event's, an achievement's code).
const isShared = (kind) => kind === 'project' || kind === 'task';
export const recordKey = (kind, id, ownerId) =>
  isShared(kind) ? `${kind}/${id}` : `${kind}/${id}/${ownerId}`;

export { DELETED, LIVE, WITH_PROJECT };

// Each column that is read has a price, so those that repeat the body are left out.
const VERSION_COLUMNS = ['ownerId', 'body', 'wonTie'];
const STORED_COLUMNS = [...VERSION_COLUMNS, 'editorId', 'deviceId', 'seq'];

export const projectIdOf = (kind, record) =>
  isShared(kind) ? (record.projectId ?? record.id) : null;

function fromRow({ ownerId, body, editorId, deviceId, wonTie, seq }) {
  const { kind, record, state, isChecked } = readBody(body);
  const key = recordKey(kind, record.id, ownerId);
  const projectId = projectIdOf(kind, record);
  return {
    key,
    kind,
    record,
    ownerId,
    projectId,
    state,
    isChecked,
    editorId,
    deviceId,
    wonTie,
    seq,
  };
}

/** A stored record as its author left it, whatever became of its project. */
export const versionOf = ({ record, state }) => ({ record, deleted: state === DELETED });

/** Stored records, deleted ones too, that match `narrow(query)`. */
export const selectStored = async (db, narrow) =>
  (await narrow(db.selectFrom('record').select(STORED_COLUMNS)).execute()).map(fromRow);

function finderOf(columns) {
  const select = builtOnce((db, keys) =>
    db
      .selectFrom('record')
      .select(columns)
      .where(isListed(db, 'key', keys))
  );
  return async (db, keys) => (await select(db, JSON.stringify(keys))).map(fromRow);
}

/** The stored records, deleted ones too, that have these keys. */
export const findStored = finderOf(STORED_COLUMNS);
/** The same, without who wrote each and its number. */
export const findVersions = finderOf(VERSION_COLUMNS);

async function selectLive(db, narrow) {
  const rows = await narrow(
    db.selectFrom('record').select('body').where('state', '=', LIVE)
  ).execute();
  return rows.map(({ body }) => recordIn(body));
}

/** One live record, or undefined. `ownerId` is needed for every kind but project and task. */
export async function findRecord(db, kind, id, ownerId) {
  const key = recordKey(kind, id, ownerId);
  return (await selectLive(db, (query) => query.where('key', '=', key)))[0];
}

/** Deleted records count too. */
export async function countRecords(db, ownerId) {
  const { count } = await db
    .selectFrom('record')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return count;
}

export const listRecords = (db, ownerId, kind) =>
  selectLive(db, (query) => query.where('ownerId', '=', ownerId).where('kind', '=', kind));

export const listTasks = async (db, projectIds) =>
  projectIds.length === 0
    ? []
    : selectLive(db, (query) =>
        query.where('projectId', 'in', projectIds).where('kind', '=', 'task')
      );

/**
 * Makes every write to these people's records, and every change of access to them, take turns.
 * Locking in one order rules out deadlock.
 */
export const lockOwners = (trx, ownerIds) =>
  trx
    .insertInto('syncLock')
    .values([...new Set(ownerIds)].sort().map((ownerId) => ({ ownerId })))
    .onConflict((conflict) =>
      conflict.column('ownerId').doUpdateSet((eb) => ({ ownerId: eb.ref('excluded.ownerId') }))
    )
    .returningAll()
    .execute();
