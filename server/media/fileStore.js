import path from 'node:path';
import { diskStore } from './diskStore.js';
import { s3Store } from './s3Store.js';

export const SIZES = ['full', 'thumb'];
export const IMAGE_TYPE = 'image/jpeg';

export const fileName = (fileId, size) => `${fileId}.${size}.jpg`;

/** `write(name, bytes)`, `read(name)` (null when missing) and `remove(name)`, on S3 or on disk. */
export const openFileStore = ({ dataDir, media }) =>
  media?.s3Url ? s3Store(media.s3Url) : diskStore(path.join(dataDir, 'media'));
