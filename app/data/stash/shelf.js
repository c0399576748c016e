import { seal } from '../../../core/records/seal.js';
import { beats, sameContent, sameVersion } from '../../../core/sync/versions.js';
import { decode, STATE_KEY } from './format.js';
import { addNote, setAside } from './notes.js';
import { createViews } from './views.js';

const RETRY_MS = 5000;

/**
 * One owner's values, held in memory and written behind, one storage key for each.
 * `set` changes memory; `commit` tells the listeners and starts the write.
 */
export function createShelf({ storage, name, now, onChange }) {
  const values = new Map();
  const storedTexts = new Map();
  // Each key that is still to be written, with its text if that is already known.
  const unwritten = new Map();
  const views = createViews(values);
  let loaded = false;
  let lostRecords = false;
  let writing = Promise.resolve(true);
  let retryTimer;

  function hold(key, value) {
    const before = values.get(key);
    if (value) values.set(key, value);
    else values.delete(key);
    views.update(key, before, value);
  }

  function set(key, value, text) {
    hold(key, value);
    unwritten.set(key, text);
  }

  const writeAgain = ({ key }) => unwritten.set(key, undefined);

  function setAsideDamaged(key, text) {
    addNote(shelf, { id: `damaged/${key}/${now().getTime()}`, reason: 'damaged', text });
    writeAgain({ key });
    // Pulling from the start brings back the server's copy.
    lostRecords = true;
  }

  // Two tabs wrote one record, neither having seen the other's version.
  function settleClash(mine, theirs) {
    // The other tab signed out and took the records with it, so this cursor no longer holds.
    if (mine?.cursor && !theirs?.cursor) return theirs;
    if (!mine?.record || !theirs?.record) return theirs?.unsent ? theirs : mine;
    if (sameVersion(mine, theirs)) return mine;
    if (!mine.unsent !== !theirs.unsent) return mine.unsent ? mine : theirs;
    const [winner, loser] = beats(mine, theirs) ? [mine, theirs] : [theirs, mine];
    if (loser.unsent && !sameContent(loser, winner)) setAside(shelf, loser, { reason: 'replaced' });
    return winner;
  }

  function adopt(rows) {
    for (const [key, text] of rows) {
      if (text === storedTexts.get(key)) continue;
      storedTexts.set(key, text);
      const stored = text === undefined ? undefined : decode(key, text);
      if (text !== undefined && !stored) setAsideDamaged(key, text);
      else if (unwritten.has(key)) set(key, settleClash(values.get(key), stored));
      else hold(key, stored);
    }
    if (lostRecords) shelf.setState({ cursor: undefined });
    lostRecords = false;
  }

  function toChange([key, text]) {
    const value = values.get(key);
    return { key, text: text ?? (value && seal(value)), was: storedTexts.get(key) };
  }

  async function store(changes) {
    const clashes = changes.length > 0 ? await storage.write(name, changes) : [];
    if (clashes.length > 0) {
      changes.forEach(writeAgain);
      adopt(clashes);
      onChange();
      return false;
    }
    for (const { key, text } of changes) storedTexts.set(key, text);
    return true;
  }

  /** Resolves to false if another tab's write got in first, and the batch must be tried again. */
  async function writeBatch() {
    const changes = [...unwritten].map(toChange);
    unwritten.clear();
    try {
      // A cursor is stored after its records and removed before them, so a crash leaves no gap.
      const state = changes.filter(({ key }) => key === STATE_KEY);
      const others = changes.filter(({ key }) => key !== STATE_KEY);
      const [first, second] = shelf.state().cursor ? [others, state] : [state, others];
      if (await store(first)) return await store(second);
      second.forEach(writeAgain);
      return false;
    } catch (error) {
      changes.forEach(writeAgain);
      throw error;
    }
  }

  function report(failure) {
    if (failure === shelf.failure) return;
    shelf.failure = failure;
    onChange();
  }

  async function catchUp() {
    clearTimeout(retryTimer);
    try {
      if (!loaded) {
        adopt(await storage.read(name));
        loaded = true;
        onChange();
      }
      let isStored = false;
      while (!isStored) isStored = await writeBatch();
      report(null);
    } catch {
      report(loaded ? 'write' : 'read');
      retryTimer = setTimeout(flush, RETRY_MS);
    }
    return !shelf.failure;
  }

  /** Resolves to whether everything set before the call is now in storage. It never rejects. */
  const flush = () => (writing = writing.then(catchUp));

  storage.watch(name, (keys) => {
    writing = writing.then(async () => {
      try {
        adopt(await storage.read(name, keys));
        onChange();
      } catch {
        loaded = false;
      }
      return catchUp();
    });
  });

  const shelf = {
    /** 'read' or 'write' while storage is failing. */
    failure: null,
    views,
    get: (key) => values.get(key),
    set,
    flush,
    commit() {
      onChange();
      return flush();
    },
    state: () => values.get(STATE_KEY) ?? {},
    setState: (changes) => set(STATE_KEY, { ...shelf.state(), ...changes }),
    /** The device's time, corrected by the server's clock. */
    now: () => new Date(now().getTime() + (shelf.state().clockOffset ?? 0)),
    clear: () => [...values.keys()].forEach((key) => set(key, undefined)),
  };
  return shelf;
}
