export const OUT_OF_SIGHT_MS = 3000;

/**
 * A camera reports a code many times a second. `isNew(code, now)` is true once, and again only
 * after the code has been out of sight for a while. Two codes in one view do not take turns.
 */
export function createScanLatch() {
  const lastSeen = new Map();
  return function isNew(code, now) {
    for (const [seen, at] of lastSeen) if (now - at >= OUT_OF_SIGHT_MS) lastSeen.delete(seen);
    const wasInSight = lastSeen.has(code);
    lastSeen.set(code, now);
    return !wasInSight;
  };
}
