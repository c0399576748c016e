import { KINDS } from '../records/kinds.js';
import { isGoingSoon } from '../sync/going.js';
import { contentsOf, pictureKeysIn } from './contents.js';
import { copyOfId, copyOfPictureKey, lineageOf, lineageOfPicture, NAMED_ALIKE } from './lineage.js';
import { relinked } from './relinked.js';

const isNewer = (one, other) => Date.parse(one.updatedAt) > Date.parse(other.updatedAt);

/** Finds the record on this device, if any, that a backed-up one is a version of. */
function indexPresent(present) {
  const index = new Map();
  for (const kind of KINDS) {
    for (const record of present[kind]) {
      index.set(`${kind} ${record.id}`, record);
      if (!NAMED_ALIKE.includes(kind)) index.set(`${kind} ${lineageOf(record.id)}`, record);
    }
  }
  return (kind, id) => index.get(`${kind} ${id}`) ?? index.get(`${kind} ${lineageOf(id)}`);
}

/** Gives each picture its key here, and collects those that must be copied from the file. */
function planPictures(backup, present, { isSameOwner, freshId }) {
  const held = new Map(pictureKeysIn(present).map((key) => [lineageOfPicture(key), key]));
  const copies = new Map();
  const lost = new Set();
  function keyFor(key) {
    if (held.has(lineageOfPicture(key))) return held.get(lineageOfPicture(key));
    if (backup.pictureSizes.has(key)) {
      copies.set(key, copyOfPictureKey(key, freshId));
      return copies.get(key);
    }
    lost.add(key);
    // The server may still have what the backup could not fetch, but only for its owner.
    return isSameOwner ? key : null;
  }
  return { keyFor, copies, lost };
}

/** Switches off, with `change`, the restored records that would take a count past its limit. */
function keepWithin(limit, { edits, present, counts, change }) {
  const restored = new Map(edits.map(({ record }) => [record.id, record]));
  const counted = present.filter((one) => counts(one) && counts(restored.get(one.id) ?? one));
  const already = new Set(counted.map((one) => one.id));
  const added = edits.filter(({ record }) => counts(record) && !already.has(record.id));
  const over = added.slice(Math.max(0, limit - already.size));
  for (const edit of over) edit.record = { ...edit.record, ...change };
  return over.length;
}

/**
 * Works out what restoring would change, and changes nothing. A record is restored when this
 * device lacks it or has an older version. `freshId` is a new UUID.
 */
export function planRestore(backup, { stash, limits, today, freshId }) {
  const ownerId = stash.ownerId();
  const isSameOwner = ownerId !== null && ownerId === backup.ownerId;
  const live = contentsOf(stash);
  const present = { ...live, task: [...stash.hiddenTasks(), ...live.task] };
  const find = indexPresent(present);
  const pictures = planPictures(backup, live, { isSameOwner, freshId });

  function idFor(kind, id) {
    if (isSameOwner || NAMED_ALIKE.includes(kind)) return find(kind, id)?.id ?? id;
    return find(kind, id)?.id ?? copyOfId(id, ownerId ?? freshId);
  }
  const projectIds = new Map(backup.records.project.map(({ id }) => [id, idFor('project', id)]));
  const restoredIds = new Set(projectIds.values());
  const links = {
    keyFor: pictures.keyFor,
    projectIdFor: (id) => projectIds.get(id) ?? stash.get('project', id)?.id ?? null,
    isMember: (projectId, userId) =>
      userId === ownerId || stash.get('project', projectId)?.collaboratorIds.includes(userId),
  };

  // A deleted project's task may still be here, but it shows again only if that project does.
  function isKept(kind, record) {
    const mine = find(kind, record.id);
    if (!mine || isNewer(record, mine)) return false;
    return Boolean(stash.get(kind, mine.id)) || restoredIds.has(mine.projectId);
  }
  const edits = KINDS.flatMap((kind) =>
    backup.records[kind]
      .filter((record) => !isKept(kind, record))
      .map((record) => relinked(kind, { ...record, id: idFor(kind, record.id) }, links))
      .filter(Boolean)
      .map((record) => ({ kind, record }))
  );

  const limited = (kind, limit, counts, change) => {
    const ofKind = edits.filter((edit) => edit.kind === kind);
    return keepWithin(limit, { edits: ofKind, present: live[kind], counts, change });
  };
  const isActive = (project) => !project.archived;
  const isGoing = (plan) => isGoingSoon(plan, today);
  const sizes = [...pictures.copies.keys()].map((key) => backup.pictureSizes.get(key));
  return {
    edits,
    pictures: pictures.copies,
    pictureBytes: sizes.reduce((sum, size) => sum + size, 0),
    lostPictures: pictures.lost.size,
    kept: KINDS.reduce(
      (sum, kind) => sum + backup.records[kind].filter((one) => isKept(kind, one)).length,
      0
    ),
    archived: limited('project', limits.activeProjects, isActive, { archived: true }),
    notGoing: limited('eventPlan', limits.goingEvents, isGoing, { going: false }),
  };
}
