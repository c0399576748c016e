import { THUMB_SIDE } from '../../core/pictures.js';
import { thumbNameOf } from '../data/pictureSweep.js';
import { imageCopies, imageFiles } from '../device/imageFiles';
import { toJpeg } from '../device/jpeg';
import { api } from './api';

const THUMB_FORMAT = { longSide: THUMB_SIDE, quality: 0.75 };
const DOWNLOAD_TIMEOUT_MS = 60_000;

async function download(key, params) {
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
