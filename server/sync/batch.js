import { limitsFor } from '../../core/plans.js';
import { MAX_RECORDS } from '../../core/sync/protocol.js';
import { builtOnce } from '../db/builtOnce.js';
import { isListed } from '../db/isListed.js';
import { ownersInReach } from './members.js';
import {
  countRecords,
  findStored,
  findVersions,
  LIVE,
  lockOwners,
  recordKey,
  selectStored,
} from './records.js';

const selectPlans = builtOnce((trx, ids) =>
  trx
    .selectFrom('user')
    .select(['id', 'plan', 'planExpiresAt'])
    .where(isListed(trx, 'id', ids))
);

async function lockReachableOwners(trx, actorId) {
  const ownerIds = await ownersInReach(trx, actorId);
  const locks = await lockOwners(trx, ownerIds);
  return { locks, owners: await selectPlans(trx, JSON.stringify(ownerIds)) };
}

/** How many more records each owner can hold, or at least `wanted`. */
async function roomFor(trx, locks, wanted) {
  const room = new Map();
  for (const { ownerId, seq } of locks) {
    // An owner has no more records than writes, so counting is seldom needed.
    const held = seq + wanted <= MAX_RECORDS ? seq : await countRecords(trx, ownerId);
    room.set(ownerId, MAX_RECORDS - held);
  }
  return room;
}

/**
 * Locks and loads what a batch of edits needs, so that they can be judged in memory one after
 * another and written together.
 */
export async function openBatch(trx, { actorId, deviceId, senderId, now, log }, edits) {
  const { locks, owners } = await lockReachableOwners(trx, actorId);
  const limits = new Map(owners.map((owner) => [owner.id, limitsFor(owner, now)]));
  const stored = new Map();
  const projects = new Map();
  const writes = new Map();

  function hold(one) {
    stored.set(one.key, one);
    if (one.kind === 'project') projects.set(one.projectId, one);
  }

  function holdNew(found) {
    for (const one of found) if (!stored.has(one.key)) hold(one);
    return found;
  }
  const load = async (narrow) => holdNew(await selectStored(trx, narrow));
  async function loadKeys(keys, find = findStored) {
    const missing = [...new Set(keys)].filter((key) => !stored.has(key));
    return missing.length > 0 ? holdNew(await find(trx, missing)) : [];
  }
  const loadKind = (ownerIds, kind) =>
    load((query) => query.where('ownerId', 'in', ownerIds).where('kind', '=', kind));

  // Who wrote a task matters only when an edit can replace it unseen, which a partial one cannot.
  const find = edits.every(({ partial }) => partial) ? findVersions : findStored;
  const edited = await loadKeys(
    edits.map(({ key }) => key),
    find
  );
  const addsRecords = edits.some(({ key }) => !stored.has(key));
  const room = addsRecords ? await roomFor(trx, locks, edits.length) : new Map();
  const tasks = [...edits, ...edited].filter(({ kind }) => kind === 'task');
  const projectIds = new Set(tasks.map(({ record }) => record.projectId));
  await loadKeys([...projectIds].map((id) => recordKey('project', id)));

  // Limits are counted over all of an owner's projects, and a new project is numbered after them.
  const has = (kind) => edits.some((edit) => edit.kind === kind);
  const counted = [...limits.keys()].filter(
    (id) =>
      (id === actorId && has('project')) ||
      (has('task') && Number.isFinite(limits.get(id).activeProjects))
  );
  if (counted.length > 0) await loadKind(counted, 'project');
  if (has('eventPlan')) await loadKind([actorId], 'eventPlan');

  const all = (kind, ownerId) =>
    [...stored.values()].filter((one) => one.kind === kind && one.ownerId === ownerId);

  return {
    actorId,
    deviceId,
    senderId,
    now,
    log,
    load,
    all,
    /** Each owner's read-only projects, worked out when first asked. */
    lockedIds: new Map(),
    /** Undefined for an owner whose records this batch has not locked. */
    limitsOf: (ownerId) => limits.get(ownerId),
    isFull: (ownerId) => room.get(ownerId) <= 0,
    get: (key) => stored.get(key),
    project: (id) => projects.get(id),
    live: (kind, ownerId) =>
      all(kind, ownerId)
        .filter(({ state }) => state === LIVE)
        .map(({ record }) => record),
    put(next) {
      const { before } = writes.get(next.key) ?? { before: stored.get(next.key) };
      if (!stored.has(next.key)) room.set(next.ownerId, room.get(next.ownerId) - 1);
      writes.set(next.key, { before, after: next });
      hold(next);
      if (next.kind === 'project') this.lockedIds.delete(next.ownerId);
    },
    written: () => [...writes.values()],
  };
}
