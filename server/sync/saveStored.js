import { builtOnce } from '../db/builtOnce.js';
import { wakeUsers } from '../waker.js';
import { writeRows } from './writeRows.js';

// An owner's row stays locked until the commit, so their numbers appear in order.
const advanceCounter = builtOnce((trx, ownerId, count) =>
  trx
    .updateTable('syncLock')
    .set((eb) => ({ seq: eb('seq', '+', count) }))
    .where('ownerId', '=', ownerId)
    .returning('seq')
);

async function numbered(trx, ownerId, writes) {
  const [{ seq: last }] = await advanceCounter(trx, ownerId, writes.length);
  const first = last - writes.length + 1;
  return writes.map(({ before, after }, index) => ({ before, after, seq: first + index }));
}

/** Writes each `{ before, after }`, whose owner is locked, and wakes those owners' devices. */
export async function saveStored(trx, writes) {
  const ownerIds = new Set(writes.map(({ after }) => after.ownerId));
  for (const ownerId of ownerIds) {
    const owned = writes.filter(({ after }) => after.ownerId === ownerId);
    await writeRows(trx, await numbered(trx, ownerId, owned));
  }
  await wakeUsers(trx, ownerIds);
}
