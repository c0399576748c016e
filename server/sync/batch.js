import { limitsFor } from '../../core/plans.js';
import { LIVE, lockOwners, recordKey, selectStored } from './records.js';

async function lockReachableOwners(trx, actorId) {
  const shared = await trx
    .selectFrom('projectMember')
    .select('ownerId')
    .where('userId', '=', actorId)
    .execute();
  const ownerIds = [actorId, ...shared.map(({ ownerId }) => ownerId)];
  await lockOwners(trx, ownerIds);
  return trx
    .selectFrom('user')
    .select(['id', 'plan', 'planExpiresAt'])
    .where('id', 'in', [...new Set(ownerIds)])
    .execute();
}

/**
 * Locks and loads what a batch of edits needs, so that they can be judged in memory one after
 * another and written together.
 */
export async function openBatch(trx, { actorId, deviceId, senderId, now, log }, edits) {
  const owners = await lockReachableOwners(trx, actorId);
  const limits = new Map(owners.map((owner) => [owner.id, limitsFor(owner, now)]));
  const stored = new Map();
  const originals = new Map();

  async function load(narrow) {
    const found = await selectStored(trx, narrow);
    for (const one of found) if (!stored.has(one.key)) stored.set(one.key, one);
    return found;
  }
  async function loadKeys(keys) {
    const missing = [...new Set(keys)].filter((key) => !stored.has(key));
    return missing.length > 0 ? load((query) => query.where('key', 'in', missing)) : [];
  }
  const loadKind = (ownerIds, kind) =>
    load((query) => query.where('ownerId', 'in', ownerIds).where('kind', '=', kind));

  const edited = await loadKeys(edits.map(({ key }) => key));
  const tasks = [...edits, ...edited].filter(({ kind }) => kind === 'task');
  await loadKeys(tasks.map(({ record }) => recordKey('project', record.projectId)));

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
    get: (key) => stored.get(key),
    project: (id) => stored.get(recordKey('project', id)),
    live: (kind, ownerId) =>
      all(kind, ownerId)
        .filter(({ state }) => state === LIVE)
        .map(({ record }) => record),
    put(next) {
      if (!originals.has(next.key)) originals.set(next.key, stored.get(next.key));
      stored.set(next.key, next);
      if (next.kind === 'project') this.lockedIds.delete(next.ownerId);
    },
    written: () => [...originals].map(([key, before]) => ({ before, after: stored.get(key) })),
  };
}
