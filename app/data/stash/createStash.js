import { applyEdits } from './edits.js';
import { NOTE } from './format.js';
import { createShelf } from './shelf.js';

const GUEST = 'guest';

/** The device's copy of one person's records. Each account, and the guest, has its own shelf. */
export function createStash({ storage, now = () => new Date() }) {
  const listeners = new Set();
  const onChange = () => listeners.forEach((listener) => listener());
  const shelfOf = (id) => createShelf({ storage, name: id ?? GUEST, now, onChange });
  let ownerId = null;
  let shelf = shelfOf(ownerId);

  function save(edits) {
    const savedOn = shelf;
    const reversals = applyEdits(shelf, edits, ownerId);
    return { written: shelf.commit(), undo: () => savedOn === shelf && save(reversals) };
  }

  return {
    get: (kind, id) => shelf.views.get(kind, id),
    list: (kind) => shelf.views.list(kind),
    tasksOf: (projectId) => shelf.views.tasksOf(projectId),
    notes: () => shelf.views.all(NOTE),
    storageFailure: () => shelf.failure,
    save,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    open: () => shelf.flush(),
  };
}
