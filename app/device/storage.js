import AsyncStorage from '@react-native-async-storage/async-storage';

// multiGet compares every key with every other, which takes seconds for thousands at once.
const KEYS_PER_READ = 250;

const prefixOf = (shelf) => `stash/${shelf}/`;

/** Texts by shelf and key. Only this process writes them, so a write never clashes. */
export const storage = {
  async read(shelf) {
    const prefix = prefixOf(shelf);
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const rows = [];
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      rows.push(...(await AsyncStorage.multiGet(keys.slice(start, start + KEYS_PER_READ))));
    }
    return rows.map(([key, text]) => [key.slice(prefix.length), text ?? '']);
  },

  async write(shelf, changes) {
    const rows = changes.map(({ key, text }) => [prefixOf(shelf) + key, text]);
    const kept = rows.filter(([, text]) => text !== undefined);
    const removed = rows.filter(([, text]) => text === undefined).map(([key]) => key);
    // Removals go last: what is removed may have been copied to another key in this write.
    if (kept.length > 0) await AsyncStorage.multiSet(kept);
    if (removed.length > 0) await AsyncStorage.multiRemove(removed);
    return [];
  },

  async shelves() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('stash/'));
    return [...new Set(keys.map((key) => key.split('/')[1]))];
  },

  watch: () => () => {},
};

export const keyValue = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
