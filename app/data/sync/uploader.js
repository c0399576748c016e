import { setUpload, uploadsOf } from '../stash/images.js';
import { isRefusal } from './answers.js';

const TIMEOUT_MS = 120_000;
const SOMEONE_ELSES = 409;

export const waitingUploads = (shelf) => uploadsOf(shelf).filter(({ refusal }) => !refusal);

/** Resolves to why the server will not take the image, or to nothing once it needs no upload. */
async function upload({ http, imageFiles, signal }, key) {
  // With no file here, the image came from another device, which uploads it.
  const bytes = await imageFiles.read(key);
  if (!bytes) return undefined;
  try {
    // axios sends a view's whole buffer, so it is given a copy of just these bytes.
    await http.post('/media', new Uint8Array(bytes), {
      params: { key },
      headers: { 'Content-Type': 'image/jpeg' },
      timeout: TIMEOUT_MS,
      signal,
    });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (error.status !== SOMEONE_ELSES) return { code: error.code, message: error.message };
  }
  return undefined;
}

/** Uploads a shelf's waiting images one at a time. A refused one stays, with the reason. */
export async function uploadAll(context) {
  const { shelf, signal } = context;
  for (let next; (next = waitingUploads(shelf)[0]);) {
    const refusal = await upload(context, next.imageKey);
    if (signal.aborted) return;
    setUpload(shelf, next.id, refusal && { ...next, refusal });
    shelf.commit();
  }
}

export function retryRefusedUploads(shelf) {
  for (const { refusal, ...rest } of uploadsOf(shelf)) if (refusal) setUpload(shelf, rest.id, rest);
  shelf.commit();
}
