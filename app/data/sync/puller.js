import { pageSchema } from './answers.js';
import { applyChange, applyNotice, offerEverything } from './pulled.js';

const TIMEOUT_MS = 30_000;
// The offset includes the time an answer took to arrive, so a smaller change is noise.
export const CLOCK_TOLERANCE_MS = 2000;

function correctClock(shelf, serverNow) {
  const drift = Date.parse(serverNow) - shelf.now();
  if (Math.abs(drift) <= CLOCK_TOLERANCE_MS) return;
  shelf.setState({ clockOffset: (shelf.state().clockOffset ?? 0) + drift });
}

/** Reads the server's changes into a shelf. Pulls may overlap: a page is applied only once. */
export function createPuller({ shelf, ownerId, http, sender, onNotice }) {
  // Each tab keeps its own place, so that each hears every notice.
  let { cursor } = shelf.state();
  let caughtUp = false;

  function apply(page) {
    correctClock(shelf, page.now);
    if (page.reset) offerEverything(shelf, ownerId);
    for (const change of page.changes) applyChange(shelf, change);
    for (const notice of page.notices) applyNotice(shelf, notice);
    if (page.cursor !== cursor) shelf.setState({ cursor: page.cursor, deviceId: sender.deviceId });
    cursor = page.cursor;
    caughtUp = !page.more || (caughtUp && !page.reset);
    shelf.commit();
  }

  /** Resolves to whether there is more to pull at once. */
  async function pullPage(wait, signal) {
    const since = cursor;
    const params = { since, wait, senderId: sender.id };
    const timeout = wait * 1000 + TIMEOUT_MS;
    const page = pageSchema.parse(await http.get('/sync', undefined, { params, signal, timeout }));
    if (signal.aborted || cursor !== since || sender.id !== params.senderId) return true;
    // The shelf drops its cursor when it has lost records.
    if (since && !shelf.state().cursor) {
      cursor = undefined;
      caughtUp = false;
      return true;
    }
    apply(page);
    await Promise.allSettled(page.notices.map(async (notice) => onNotice(notice)));
    return page.more;
  }

  return {
    isCaughtUp: () => caughtUp,
    /** Pulls until nothing is left, first waiting up to `wait` seconds for something new. */
    async pull(wait, signal) {
      let more = await pullPage(wait, signal);
      while (more) more = await pullPage(0, signal);
    },
  };
}
