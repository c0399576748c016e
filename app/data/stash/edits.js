import { min } from 'date-fns/min';
import { RECORD_SCHEMAS } from '../../../core/records/kinds.js';
import { earlierOf, stampAfter } from '../../../core/sync/versions.js';
import { keyOf } from './format.js';
import { queueUploads } from './images.js';

export const versionOf = ({ record, deleted }) => ({ record, deleted });

function unsentMark(current, madeOn) {
  if (!current) return { baseUpdatedAt: null, onServer: null };
  if (current.unsent) return current.unsent;
  const { updatedAt } = current.record;
  // A form that stayed open during a pull was filled from an older version than the current one.
  const baseUpdatedAt = earlierOf(madeOn ?? updatedAt, updatedAt);
  return { baseUpdatedAt, onServer: versionOf(current) };
}

function toEntry(
  shelf,
  { kind, record, deleted = false },
  { ownerId, now, createdAt, keepStamps }
) {
  const current = shelf.get(keyOf(kind, record.id));
  const known = current?.record;
  const checked = RECORD_SCHEMAS[kind].parse({
    ...(deleted ? known : null),
    ...record,
    ownerId: known?.ownerId ?? ownerId,
    collaboratorIds: known?.collaboratorIds,
    arrival: known?.arrival,
    createdAt: record.createdAt ?? known?.createdAt ?? createdAt,
    updatedAt: stampAfter(known?.updatedAt, keepStamps ? min([record.updatedAt, now]) : now),
  });
  const unsent = { ...unsentMark(current, keepStamps ? null : record.updatedAt) };
  // The server tells from this which of the project's task edits the deletion had not seen.
  if (deleted && kind === 'project') unsent.baseCursor = shelf.state().cursor;
  return { kind, record: checked, deleted, unsent };
}

/** Checks and stamps every edit, then queues them all. Returns the edits that would undo them. */
export function applyEdits(shelf, edits, options) {
  const now = shelf.now();
  const entries = edits.map((edit, index) => {
    const createdAt = new Date(now.getTime() + index).toISOString();
    return toEntry(shelf, edit, { ...options, now, createdAt });
  });
  const reversals = entries.map((entry) => {
    const { kind, record } = entry;
    const key = keyOf(kind, record.id);
    const before = shelf.get(key) ?? { record, deleted: true };
    queueUploads(shelf, entry, before);
    shelf.set(key, entry);
    const restored = { ...before.record, updatedAt: record.updatedAt };
    return { kind, record: restored, deleted: before.deleted };
  });
  return reversals.reverse();
}
