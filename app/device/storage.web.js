import { openDB } from 'idb';
import { gatherPages, pageOf, rowsIn, shelfOf } from './shelfPages.web';

const RECORDS = 'stash';
const VALUES = 'keyValue';

async function entriesOf(store) {
  const [names, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
  return names.map((name, index) => [name, values[index]]);
}

// Version 1 has a value for each key.
async function moveIntoPages(store) {
  const pages = gatherPages(await entriesOf(store));
  store.clear();
  for (const [name, rows] of pages) store.put(rows, name);
}

async function upgrade(db, from, to, upgrading) {
  if (from === 0) [RECORDS, VALUES].forEach((name) => db.createObjectStore(name));
  if (from === 1) await moveIntoPages(upgrading.objectStore(RECORDS));
}

let connection;
function database() {
  connection ??= openDB('cosplay-planner', 2, {
    upgrade,
    // A newer release in another tab cannot open the database while this tab holds it.
    blocking(from, to, { target }) {
      target.close();
      connection = undefined;
    },
    terminated: () => (connection = undefined),
  }).catch((error) => {
    connection = undefined;
    throw error;
  });
  return connection;
}

const otherTabs = new BroadcastChannel('cosplay-planner-stash');

/** The pages that hold `keys`, by name, each as a Map. */
async function readPages(store, shelf, keys) {
  const names = [...new Set(keys.map((key) => pageOf(shelf, key)))];
  const pages = await Promise.all(names.map((name) => store.get(name)));
  return new Map(names.map((name, index) => [name, new Map(rowsIn(name, pages[index]))]));
}

// Everything that was stored when the tab opened. It stands until any tab writes.
let early;
const forgetEarly = () => (early = undefined);
otherTabs.addEventListener('message', forgetEarly);

async function readEverything() {
  const reading = (await database()).transaction([RECORDS, VALUES]);
  const [pages, values] = await Promise.all(
    [RECORDS, VALUES].map((name) => entriesOf(reading.objectStore(name)))
  );
  return { pages, values: new Map(values) };
}

/** Starts reading for code that has not arrived yet, which finds any failure for itself. */
export function readAhead() {
  early = readEverything().catch(forgetEarly);
}

/** Texts by shelf and key, shared by every open tab. */
export const storage = {
  async read(shelf, keys) {
    if (keys) {
      const pages = await readPages((await database()).transaction(RECORDS).store, shelf, keys);
      return keys.map((key) => [key, pages.get(pageOf(shelf, key)).get(key)]);
    }
    const { pages } = (await early) ?? (await readEverything());
    return pages.flatMap(([name, page]) => (shelfOf(name) === shelf ? rowsIn(name, page) : []));
  },

  /** Writes nothing if another tab changed one of the keys first, and returns what it stored. */
  async write(shelf, changes) {
    const { store, done } = (await database()).transaction(RECORDS, 'readwrite');
    forgetEarly();
    const keys = changes.map(({ key }) => key);
    async function writeUnlessChanged() {
      const pages = await readPages(store, shelf, keys);
      const clashes = [];
      for (const { key, text, was } of changes) {
        const page = pages.get(pageOf(shelf, key));
        if (page.get(key) !== was) clashes.push([key, page.get(key)]);
        if (text === undefined) page.delete(key);
        else page.set(key, text);
      }
      const put = ([name, page]) =>
        page.size > 0 ? store.put([...page], name) : store.delete(name);
      if (clashes.length === 0) await Promise.all([...pages].map(put));
      return clashes;
    }
    const [clashes] = await Promise.all([writeUnlessChanged(), done]);
    otherTabs.postMessage({ shelf, keys });
    return clashes;
  },

  async shelves() {
    const keys = await (await database()).getAllKeys(RECORDS);
    return [...new Set(keys.map(shelfOf))];
  },

  watch(shelf, onWritten) {
    const listener = ({ data }) => data.shelf === shelf && onWritten(data.keys);
    otherTabs.addEventListener('message', listener);
    return () => otherTabs.removeEventListener('message', listener);
  },
};

async function change(write) {
  forgetEarly();
  await write(await database());
  otherTabs.postMessage({});
}

export const keyValue = {
  async getItem(key) {
    const values = (await early)?.values;
    return (values ? values.get(key) : await (await database()).get(VALUES, key)) ?? null;
  },
  setItem: (key, text) => change((db) => db.put(VALUES, text, key)),
  removeItem: (key) => change((db) => db.delete(VALUES, key)),
};
