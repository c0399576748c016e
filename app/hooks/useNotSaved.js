import { useMemo } from 'react';
import { UPLOAD } from '../data/stash/format.js';
import { uploadsOf } from '../data/stash/images.js';
import { useStash } from './useStash';

const refusedUploads = (stash) => uploadsOf(stash.shelf()).filter(({ refusal }) => refusal);

/** Everything under "Not saved": refused images first, then the notes, newest first. */
export function notSavedIn(stash) {
  const images = refusedUploads(stash).map((upload) => ({ ...upload, reason: 'image' }));
  const notes = [...stash.notes()].sort((one, other) => Date.parse(other.at) - Date.parse(one.at));
  return [...images, ...notes];
}

export const useNotSavedCount = () =>
  useStash((stash) => stash.notes().length + refusedUploads(stash).length);
