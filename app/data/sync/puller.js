import { prepareToRead, readPage } from './answers.js';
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

  function request(since, wait, signal) {
    const params = { since, wait, senderId: sender.id, format: 'lines' };
    const timeout = wait * 1000 + TIMEOUT_MS;
    const options = { params, signal, timeout, responseType: 'text' };
    const answer = http.get('/sync', undefined, options).then(readPage);
    // A page that was asked for ahead may never be read.
    answer.catch(() => {});
    return { ...params, answer };
  }

  function isStillWanted({ since, senderId }) {
    // The shelf drops its cursor when it has lost records.
    if (cursor && !shelf.state().cursor) {
      cursor = undefined;
      caughtUp = false;
    }
    return since === cursor && senderId === sender.id;
  }

  /** Pulls until nothing is left, first waiting up to `wait` seconds for something new. */
  async function pull(wait, signal) {
    let next = request(cursor, wait, signal);
    if (!cursor) setTimeout(prepareToRead);
    while (next) {
      const asked = next;
      const page = await asked.answer;
      // The next page travels while this one is applied. The pause lets its request leave.
      next = page.more ? request(page.cursor, 0, signal) : null;
      if (next) await new Promise((resolve) => setTimeout(resolve));
      if (!signal.aborted && isStillWanted(asked)) {
        apply(page);
        await Promise.allSettled(page.notices.map(async (notice) => onNotice(notice)));
      } else {
        next = request(cursor, 0, signal);
      }
    }
  }

  return { pull, isCaughtUp: () => caughtUp };
}
