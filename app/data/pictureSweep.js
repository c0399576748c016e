import { z } from 'zod';

const DAY_MS = 86_400_000;

// Long enough to outlast any undo, or a form left open in another tab.
export const ORIGINAL_GRACE_MS = 7 * DAY_MS;
// Friends' pictures are in no record, so each stays this long after it was last seen.
export const COPY_GRACE_MS = 30 * DAY_MS;

const marksSchema = z.record(z.string(), z.number());

export const thumbNameOf = (key) => `${key}.thumb`;
const keyOfName = (name) => name.split('.')[0];

// Losing the marks only puts off a removal.
function readMarks(text) {
  try {
    return marksSchema.parse(JSON.parse(text));
  } catch {
    return {};
  }
}

/** Removes the files of a folder that every sweep for `graceMs` has found out of use. */
export async function sweepFolder({ folder, marksKey, graceMs, inUse, keyValue, now }) {
  const earlier = readMarks(await keyValue.getItem(marksKey));
  const unusedSince = {};
  for (const name of await folder.keys()) {
    if (inUse.has(keyOfName(name))) continue;
    const since = earlier[name] ?? now.getTime();
    if (now.getTime() - since >= graceMs) await folder.remove(name);
    else unusedSince[name] = since;
  }
  await keyValue.setItem(marksKey, JSON.stringify(unusedSince));
}
