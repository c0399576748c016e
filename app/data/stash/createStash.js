import { applyEdits } from './edits.js';
import { NOTE } from './format.js';
import { imageKeysOn } from './images.js';
import { copyGuestRecords } from './joinAccount.js';
import { createShelf } from './shelf.js';

const GUEST = 'guest';

function createListeners() {
  const listeners = new Set();
  return {
    tell: () => listeners.forEach((listener) => listener()),
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The device's copy of one person's records. Each account, and the guest, has its own shelf. */
export function createStash({ storage, now = () => new Date() }) {
  const changed = createListeners();
  const saved = createListeners();
  const shelves = new Map();
  function shelfOf(name) {
    if (!shelves.has(name)) {
      shelves.set(name, createShelf({ storage, name, now, onChange: changed.tell }));
    }
    return shelves.get(name);
  }
  const guest = shelfOf(GUEST);
  let shelf = guest;
  let ownerId = null;
  let wantedId = null;

  function show(id) {
    ownerId = id;
    shelf = shelfOf(id ?? GUEST);
    changed.tell();
  }

  // The guest's records leave their shelf only once the account's shelf has stored them.
  async function openAccount(id) {
    const account = shelfOf(id);
    await Promise.all([guest.flush(), account.flush()]);
    if (wantedId !== id) return;
    const canMove = account.failure !== 'read' && guest.failure !== 'read';
    if (canMove) copyGuestRecords(guest, account, id);
    show(id);
    if (canMove && (await account.flush()) && ownerId === id) {
      guest.clear();
      await guest.flush();
    }
  }

  /** With `keepStamps`, as for a backup, old records do not pass for new edits. */
  function save(edits, { keepStamps = false } = {}) {
    const savedOn = shelf;
    const reversals = applyEdits(shelf, edits, { ownerId, keepStamps });
    const written = shelf.commit();
    saved.tell();
    return { written, undo: () => savedOn === shelf && save(reversals) };
  }

  return {
    get: (kind, id) => shelf.views.get(kind, id),
    list: (kind) => shelf.views.list(kind),
    tasksOf: (projectId) => shelf.views.tasksOf(projectId),
    /** Tasks of deleted projects. They come back if their project does. */
    hiddenTasks: () => shelf.views.hiddenTasks(),
    notes: () => shelf.views.all(NOTE),
    storageFailure: () => shelf.failure,
    ownerId: () => ownerId,
    /** For the sync engine and "Not saved". Screens go through `save`. */
    shelf: () => shelf,
    save,
    subscribe: changed.add,
    /** Hears of saves made here, and not of pulls or of other tabs. */
    onSave: saved.add,

    /** Shows an account's records, joined by the guest's, or with no id the guest's alone. */
    open(id = null) {
      wantedId = id;
      if (ownerId && ownerId !== id) show(null);
      return id ? openAccount(id) : guest.flush();
    },

    /** Takes an account's records off this device. */
    erase(id) {
      shelfOf(id).clear();
      return shelfOf(id).commit();
    },

    async imageKeysInUse() {
      (await storage.shelves()).forEach(shelfOf);
      await Promise.all([...shelves.values()].map(({ flush }) => flush()));
      return imageKeysOn([...shelves.values()]);
    },
  };
}
