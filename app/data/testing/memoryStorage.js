/** The device's storage in memory. `failing` makes it full, as a phone's can be. */
export function createMemoryStorage(saved = {}) {
  const shelves = new Map(
    Object.entries(saved).map(([name, texts]) => [name, new Map(Object.entries(texts))])
  );
  function shelf(name) {
    if (!shelves.has(name)) shelves.set(name, new Map());
    return shelves.get(name);
  }
  const storage = {
    failing: false,
    shelf,
    read: async (name) => [...shelf(name)],
    async write(name, changes) {
      if (storage.failing) throw new Error('database or disk is full');
      const texts = shelf(name);
      const clashes = changes.filter(({ key, was }) => texts.get(key) !== was);
      if (clashes.length > 0) return clashes.map(({ key }) => [key, texts.get(key)]);
      for (const { key, text } of changes) {
        if (text === undefined) texts.delete(key);
        else texts.set(key, text);
      }
      return [];
    },
    shelves: async () => [...shelves.keys()],
    watch: () => () => {},
  };
  return storage;
}
