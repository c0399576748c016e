import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { requireExisting } from '../db/withDatabase.js';
import { OperatorError } from '../OperatorError.js';
import { renewEpoch } from '../sync/epoch.js';
import { copyStorage } from './copyStorage.js';

/** A backup is laid out just like a DATA_DIR: one SQLite file and a folder of images. */
function existingFolder(folder) {
  const storage = { dataDir: path.resolve(folder) };
  requireExisting(storage);
  return storage;
}

/** Copies the server's data, while it runs, to a new folder that appears only once it is whole. */
export async function backUp(config, folder) {
  const destination = path.resolve(folder);
  if (existsSync(destination)) throw new OperatorError(`${destination} exists. Name a new folder.`);
  requireExisting(config);
  const partial = `${destination}.partial`;
  await rm(partial, { recursive: true, force: true });
  const counts = await copyStorage(config, { dataDir: partial });
  await rename(partial, destination);
  return counts;
}

/** The new epoch makes devices that synced after the backup offer their records again. */
export const restore = async (config, folder) =>
  copyStorage(existingFolder(folder), config, renewEpoch);

/** Nothing is lost in a move, so devices carry on from where they were. */
export const moveFrom = async (config, folder) => copyStorage(existingFolder(folder), config);
