import { THUMB_SIDE } from '../../core/pictures.js';
import {
  COPY_GRACE_MS,
  ORIGINAL_GRACE_MS,
  sweepFolder,
  thumbNameOf,
} from '../data/pictureSweep.js';
import { imageCopies, imageFiles } from '../device/imageFiles';
import { toJpeg } from '../device/jpeg';
import { keyValue } from '../device/storage';
import { t } from '../utils/i18n';
import { api } from './api';
import { useSession } from './session';
import { stash } from './stash';

const THUMB_FORMAT = { longSide: THUMB_SIDE, quality: 0.75 };
const DOWNLOAD_TIMEOUT_MS = 60_000;

async function download(key, params) {
  if (!useSession.getState().user) throw new Error(t('pictures.problem.not_here'));
  const options = { params, responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS };
  return new Uint8Array(await api.get(`/media/${key}`, undefined, options));
}

async function keepCopy(name, bytes) {
  await imageCopies.write(name, bytes);
  return imageCopies.uri(name);
}

const heldUri = async (key) => (await imageFiles.uri(key)) ?? imageCopies.uri(key);

/** A local address for the picture, which is downloaded and kept if it is not here yet. */
export async function pictureUri(key) {
  return (await heldUri(key)) ?? keepCopy(key, await download(key));
}

export async function thumbUri(key) {
  const kept = await imageCopies.uri(thumbNameOf(key));
  if (kept) return kept;
  const fullSize = await heldUri(key);
  const bytes = await (fullSize
    ? toJpeg(fullSize, THUMB_FORMAT)
    : download(key, { size: 'thumb' }));
  return keepCopy(thumbNameOf(key), bytes);
}

/** The full picture's bytes, from this device or else from the server. */
export async function pictureBytes(key) {
  return (await imageFiles.read(key)) ?? (await imageCopies.read(key)) ?? download(key);
}

/**
 * Removes the files that nothing on this device has needed for a while, or `atOnce`. `onScreen`
 * are the keys shown since launch, which covers open forms and friends' pictures.
 */
export async function sweepPictures({ onScreen = [], atOnce = false }) {
  const inRecords = await stash.imageKeysInUse();
  if (!inRecords) return;
  const common = { inUse: new Set([...inRecords, ...onScreen]), keyValue, now: new Date() };
  const sweep = (folder, marksKey, graceMs) =>
    sweepFolder({ ...common, folder, marksKey, graceMs: atOnce ? 0 : graceMs });
  await sweep(imageFiles, 'unused-pictures', ORIGINAL_GRACE_MS);
  await sweep(imageCopies, 'unused-picture-copies', COPY_GRACE_MS);
}
