import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

async function flushFolder(folder) {
  // Windows cannot open a folder, and journals its entries anyway.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Files under one folder. A write has reached the disk when it resolves. */
export function diskStore(root) {
  const pathOf = (name) => path.join(root, name.slice(0, 2), name);
  return {
    async write(name, bytes) {
      const folder = path.dirname(pathOf(name));
      const isNewFolder = await mkdir(folder, { recursive: true });
      await writeFile(pathOf(name), bytes, { flush: true });
      await flushFolder(folder);
      if (isNewFolder) await flushFolder(root);
    },
    read: (name) =>
      readFile(pathOf(name)).catch((error) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
