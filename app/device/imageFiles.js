import { Directory, File, Paths } from 'expo-file-system';

// Only keys are ever stored in records: the documents directory moves when iOS updates the app.
function openFolder(name) {
  const folder = () => new Directory(Paths.document, name);
  const fileOf = (key) => new File(folder(), `${key}.jpg`);

  return {
    async write(key, bytes) {
      folder().create({ idempotent: true });
      // Written under another name first, so that a crash cannot leave half a picture.
      const draft = new File(Paths.cache, `${name}-${key}.part`);
      draft.write(bytes);
      await draft.move(fileOf(key), { overwrite: true });
    },
    async read(key) {
      const file = fileOf(key);
      return file.exists ? file.bytes() : null;
    },
    async has(key) {
      return fileOf(key).exists;
    },
    async uri(key) {
      const file = fileOf(key);
      return file.exists ? file.uri : null;
    },
    async remove(key) {
      const file = fileOf(key);
      if (file.exists) file.delete();
    },
    async keys() {
      const files = folder().exists ? folder().list() : [];
      return files.map((file) => file.name.replace(/\.jpg$/, ''));
    },
  };
}

/** Pictures that were added on this device. One may be the only copy there is. */
export const imageFiles = openFolder('pictures');

/** Thumbnails and downloads. Not in the cache directory, which the system may empty offline. */
export const imageCopies = openFolder('picture-copies');
