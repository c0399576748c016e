import { imageKeysOf, KINDS } from '../../../core/records/kinds.js';
import { keyOf, NOTE, UPLOAD } from './format.js';

export const setUpload = (shelf, id, upload) => shelf.set(keyOf(UPLOAD, id), upload);

/** Marks for upload the images that a version has and the one before it had not. */
export function queueUploads(shelf, { kind, record, deleted }, before) {
  if (deleted) return;
  const known = !before || before.deleted ? [] : imageKeysOf(kind, before.record);
  for (const imageKey of imageKeysOf(kind, record)) {
    const id = `${imageKey}/${record.id}`;
    if (!known.includes(imageKey))
      setUpload(shelf, id, { id, imageKey, kind, recordId: record.id });
  }
}

/** The marked images that their record still shows. */
export const uploadsOf = (shelf) =>
  shelf.views.all(UPLOAD).filter(({ kind, recordId, imageKey }) => {
    const record = shelf.views.get(kind, recordId);
    return record && imageKeysOf(kind, record).includes(imageKey);
  });

/** Every image that anything on these shelves refers to, or null when that cannot be known. */
export function imageKeysOn(shelves) {
  const notes = shelves.flatMap((shelf) => shelf.views.all(NOTE));
  const unreadable = notes.some(({ reason }) => reason === 'damaged');
  if (unreadable || shelves.some(({ failure }) => failure === 'read')) return null;
  const entries = shelves.flatMap((shelf) =>
    KINDS.flatMap((kind) => shelf.views.all(kind)).filter((entry) => !isLongDeleted(shelf, entry))
  );
  return new Set([...entries, ...notes].flatMap(({ kind, record }) => imageKeysOf(kind, record)));
}

const UNDO_MS = 30 * 24 * 60 * 60 * 1000;

function isLongDeleted(shelf, { kind, record, deleted }) {
  if (deleted) return shelf.now() - Date.parse(record.updatedAt) > UNDO_MS;
  const project = kind === 'task' && shelf.get(keyOf('project', record.projectId));
  return Boolean(project) && isLongDeleted(shelf, project);
}
