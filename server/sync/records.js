// Projects and tasks are shared between people, so their ids are global. The other kinds belong to
// one person, and two people can use the same id (an event's, an achievement's code).
const isShared = (kind) => kind === 'project' || kind === 'task';
export const recordKey = (kind, id, ownerId) =>
  isShared(kind) ? `${kind}/${id}` : `${kind}/${id}/${ownerId}`;

export const LIVE = 'live';
export const DELETED = 'deleted';
/** A task whose project is deleted. It comes back if the project does. */
export const WITH_PROJECT = 'withProject';

// Keeps each statement well under both databases' limits on parameters.
const ROWS_PER_STATEMENT = 1000;

export async function inChunks(rows, run) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await run(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}

const fromRow = (row) => Object.assign(row, { record: JSON.parse(row.body) });

function toRow({ key, kind, ownerId, projectId, state, editorId, deviceId, wonTie, record }) {
  const body = JSON.stringify(record);
  return { key, kind, id: record.id, ownerId, projectId, state, body, editorId, deviceId, wonTie };
}

/** A stored record as its author left it, whatever became of its project. */
export const versionOf = ({ record, state }) => ({ record, deleted: state === DELETED });

/** Stored records, deleted ones too, that match `narrow(query)`. */
export const selectStored = async (db, narrow) =>
  (await narrow(db.selectFrom('record').selectAll()).execute()).map(fromRow);

/** Without `moved`, stored tasks keep their project, which spares the database an index. */
export function saveStored(trx, stored, { moved = false } = {}) {
  const changeable = [
    'state',
    'body',
    'editorId',
    'deviceId',
    'wonTie',
    ...(moved ? ['projectId'] : []),
  ];
  const replace = (eb) =>
    Object.fromEntries(changeable.map((column) => [column, eb.ref(`excluded.${column}`)]));
  return inChunks(stored.map(toRow), (chunk) =>
    trx
      .insertInto('record')
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .column('key')
          .doUpdateSet(replace)
          .whereRef('record.ownerId', '=', 'excluded.ownerId')
      )
      .execute()
  );
}

async function selectLive(db, narrow) {
  const rows = await narrow(
    db.selectFrom('record').select('body').where('state', '=', LIVE)
  ).execute();
  return rows.map(({ body }) => JSON.parse(body));
}

/** One live record, or undefined. `ownerId` is needed for every kind but project and task. */
export async function findRecord(db, kind, id, ownerId) {
  const key = recordKey(kind, id, ownerId);
  return (await selectLive(db, (query) => query.where('key', '=', key)))[0];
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
    .execute();
