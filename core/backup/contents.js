import { KINDS, imageKeysOf } from '../records/kinds.js';

// `records` are lists of records by kind.

/** Leaves out other people's projects, which are theirs to keep. */
export function ownRecords(records, ownerId) {
  const project = records.project.filter((one) => !one.ownerId || one.ownerId === ownerId);
  const ids = new Set(project.map(({ id }) => id));
  return { ...records, project, task: records.task.filter((task) => ids.has(task.projectId)) };
}

/** What a backup of this stash holds. */
export const contentsOf = (stash) =>
  ownRecords(Object.fromEntries(KINDS.map((kind) => [kind, stash.list(kind)])), stash.ownerId());

export function pictureKeysIn(records) {
  const keysOf = ([kind, list]) => list.flatMap((record) => imageKeysOf(kind, record));
  return [...new Set(Object.entries(records).flatMap(keysOf))];
}
