import { builtOnce, rowWriter } from '../db/builtOnce.js';
import { wakeUsers } from '../waker.js';
import { writeBody } from './storedBody.js';

const CHANGEABLE = ['state', 'body', 'editorId', 'deviceId', 'wonTie', 'seq', 'heldBy'];

const upsertOf = (columns) =>
  rowWriter((trx, rows) =>
    trx
      .insertInto('record')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .column('key')
          .doUpdateSet((eb) =>
            Object.fromEntries(columns.map((column) => [column, eb.ref(`excluded.${column}`)]))
          )
          .whereRef('record.ownerId', '=', 'excluded.ownerId')
      )
  );
const upsertInPlace = upsertOf(CHANGEABLE);
const upsertMoved = upsertOf([...CHANGEABLE, 'projectId']);

const toRow = (stored, seq) => ({
  key: stored.key,
  kind: stored.kind,
  id: stored.record.id,
  ownerId: stored.ownerId,
  projectId: stored.projectId,
  state: stored.state,
  body: writeBody(stored),
  editorId: stored.editorId,
  deviceId: stored.deviceId,
  wonTie: stored.wonTie,
  seq,
  heldBy: stored.heldBy ?? null,
});

// An owner's row stays locked until the commit, so their numbers appear in order.
const advanceCounter = builtOnce((trx, ownerId, count) =>
  trx
    .updateTable('syncLock')
    .set((eb) => ({ seq: eb('seq', '+', count) }))
    .where('ownerId', '=', ownerId)
    .returning('seq')
);

async function numberRows(trx, ownerId, stored) {
  const [{ seq: last }] = await advanceCounter(trx, ownerId, stored.length);
  return stored.map((one, index) => toRow(one, last - stored.length + 1 + index));
}

/**
 * Writes records whose owners are locked, and wakes those owners' devices. Without `moved`, stored
 * tasks keep their project, which spares the database an index.
 */
export async function saveStored(trx, stored, { moved = false } = {}) {
  const ownerIds = new Set(stored.map(({ ownerId }) => ownerId));
  for (const ownerId of ownerIds) {
    const owned = stored.filter((one) => one.ownerId === ownerId);
    await (moved ? upsertMoved : upsertInPlace)(trx, await numberRows(trx, ownerId, owned));
  }
  await wakeUsers(trx, ownerIds);
}
