import { sameContent } from '../../../core/sync/versions.js';
import { keyOf, NOTE } from './format.js';

/** Lists something under "Not saved". A note with the same id is the same note. */
export function addNote(shelf, note) {
  shelf.set(keyOf(NOTE, note.id), { at: shelf.now().toISOString(), ...note });
}

export const removeNote = (shelf, id) => shelf.set(keyOf(NOTE, id), undefined);

/** Keeps a version that is not the stored one, so that its author can have it back. */
export function setAside(shelf, { kind, record, deleted }, why) {
  // Nothing in an achievement is typed, and two devices often unlock the same one.
  if (kind === 'achievement') return;
  let id = `${kind}/${record.id}/${record.updatedAt}`;
  // Two different versions can carry one stamp.
  const isTaken = (note) => note && !sameContent(note, { record, deleted });
  while (isTaken(shelf.get(keyOf(NOTE, id)))) id += '+';
  addNote(shelf, { id, kind, record, deleted, ...why });
}
