import { openDB } from 'idb';

const FOLDERS = ['pictures', 'picture-copies'];

const database = openDB('cosplay-planner-pictures', 1, {
  upgrade: (db) => FOLDERS.forEach((name) => db.createObjectStore(name)),
});

function openFolder(name) {
  const objectUrls = new Map();

  function forgetUrl(key) {
    URL.revokeObjectURL(objectUrls.get(key));
    objectUrls.delete(key);
  }

  async function read(key) {
    return (await (await database).get(name, key)) ?? null;
  }

  return {
    read,
    async write(key, bytes) {
      // A view would be stored with the whole buffer behind it.
      await (await database).put(name, bytes.slice(), key);
      forgetUrl(key);
    },
    async has(key) {
      return (await (await database).count(name, key)) > 0;
    },
    async uri(key) {
      const bytes = objectUrls.has(key) ? null : await read(key);
      if (bytes && !objectUrls.has(key)) {
        objectUrls.set(key, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
      }
      return objectUrls.get(key) ?? null;
    },
    async remove(key) {
      await (await database).delete(name, key);
      forgetUrl(key);
    },
    async keys() {
      return (await database).getAllKeys(name);
    },
  };
}

export const [imageFiles, imageCopies] = FOLDERS.map(openFolder);
