import { openDB } from 'idb';

const RECORDS = 'stash';
const VALUES = 'keyValue';

let connection;
function database() {
  connection ??= openDB('cosplay-planner', 1, {
    upgrade(db) {
      db.createObjectStore(RECORDS);
      db.createObjectStore(VALUES);
    },
    terminated: () => (connection = undefined),
  }).catch((error) => {
    connection = undefined;
    throw error;
  });
  return connection;
}

const otherTabs = new BroadcastChannel('cosplay-planner-stash');

/** Texts by shelf and key, shared by every open tab. */
export const storage = {
  async read(shelf, keys) {
    const { store } = (await database()).transaction(RECORDS);
    if (keys) {
      return Promise.all(keys.map(async (key) => [key, await store.get(`${shelf}/${key}`)]));
    }
    const range = IDBKeyRange.bound(`${shelf}/`, `${shelf}/\uffff`);
    const [names, texts] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
    return names.map((name, index) => [name.slice(shelf.length + 1), texts[index]]);
  },

  /** Writes nothing if another tab changed one of the keys first, and returns what it stored. */
  async write(shelf, changes) {
    const { store, done } = (await database()).transaction(RECORDS, 'readwrite');
    async function writeUnlessChanged() {
      const found = await Promise.all(changes.map(({ key }) => store.get(`${shelf}/${key}`)));
      const clashes = changes.flatMap(({ key, was }, index) =>
        found[index] === was ? [] : [[key, found[index]]]
      );
      if (clashes.length > 0) return clashes;
      const put = ({ key, text }) =>
        text === undefined ? store.delete(`${shelf}/${key}`) : store.put(text, `${shelf}/${key}`);
      await Promise.all(changes.map(put));
      return [];
    }
    const [clashes] = await Promise.all([writeUnlessChanged(), done]);
    otherTabs.postMessage({ shelf, keys: changes.map(({ key }) => key) });
    return clashes;
  },

  async shelves() {
    const keys = await (await database()).getAllKeys(RECORDS);
    return [...new Set(keys.map((key) => key.split('/', 1)[0]))];
  },

  watch(shelf, onWritten) {
    const listener = ({ data }) => data.shelf === shelf && onWritten(data.keys);
    otherTabs.addEventListener('message', listener);
    return () => otherTabs.removeEventListener('message', listener);
  },
};

export const keyValue = {
  getItem: async (key) => (await (await database()).get(VALUES, key)) ?? null,
  setItem: async (key, text) => void (await (await database()).put(VALUES, text, key)),
  removeItem: async (key) => (await database()).delete(VALUES, key),
};
