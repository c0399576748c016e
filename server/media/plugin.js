import { repeat } from '../repeat.js';
import { findHeldImage } from './access.js';
import { fileName, IMAGE_TYPE, openFileStore } from './fileStore.js';
import { sweep } from './sweep.js';
import { forgetAccount, keepAvatar, trackRecords } from './uses.js';

const SWEEP_EVERY_MS = 10 * 60_000;

export default async function mediaPlugin(app) {
  const files = openFileStore(app.config);

  async function read(image, size) {
    const bytes = image?.fileId && (await files.read(fileName(image.fileId, size)));
    return bytes ? { bytes, type: IMAGE_TYPE } : null;
  }

  app.decorate('media', {
    files,
    read,
    /** For public pages: a user's avatar or a project's cover, if it was rightfully attached. */
    readHeld: async (holderId, key, size) => read(await findHeldImage(app.db, holderId, key), size),
    keepAvatar: (trx, userId, key) => keepAvatar(trx, userId, key, app.now()),
    sweep: () => sweep(app.db, files, app.now()),
  });

  app.lifecycle.on('recordsWritten', (event) => trackRecords(event, app.now()));
  app.lifecycle.on('accountDeleting', ({ trx, userId }) => forgetAccount(trx, userId, app.now()));

  repeat(app, 'The image sweep', SWEEP_EVERY_MS, app.media.sweep);
}
