import { readPage } from './answers.js';
import { applyChange, applyNotice, offerEverything } from './pulled.js';

const TIMEOUT_MS = 30_000;
// A short first page soon says where the others start, and they can then travel together.
const FIRST_PAGE = 100;

// A request leaves only while the thread is free, so long work waits a moment behind it.
const letRequestsLeave = () => new Promise((resolve) => setTimeout(resolve, 3));

/** Reads the server's changes into a shelf. Pulls may overlap: a page is applied only once. */
export function createPuller({ shelf, ownerId, http, sender, clock, onNotice }) {
  // Each tab keeps its own place, so that each hears every notice.
  let { cursor } = shelf.state();
  let caughtUp = false;

  function apply(page, { askedAt }) {
    clock.correct(page.now, askedAt);
    if (page.reset) offerEverything(shelf, ownerId);
    for (const change of page.changes) applyChange(shelf, change, page.edition);
    for (const notice of page.notices) applyNotice(shelf, notice);
    if (page.cursor !== cursor) shelf.setState({ cursor: page.cursor, deviceId: sender.deviceId });
    cursor = page.cursor;
    caughtUp = !page.more || (caughtUp && !page.reset);
    shelf.commit();
  }

  function request(since, wait, signal, pagesAtOnce = 1) {
    const limit = since ? undefined : FIRST_PAGE;
    const params = { since, wait, limit, senderId: sender.id, format: 'lines' };
    const timeout = wait * 1000 + TIMEOUT_MS * pagesAtOnce;
    const options = { params, signal, timeout, responseType: 'text' };
    const answer = http.get('/sync', undefined, options).then(readPage);
    // A page that was asked for ahead may never be read.
    answer.catch(() => {});
    return { ...params, askedAt: shelf.now(), answer };
  }

  /** The requests for the pages after this one, reusing those that are already `travelling`. */
  async function requestsAfter(page, travelling, signal) {
    const starts = page.more ? [page.cursor, ...page.ahead] : [];
    const requests = starts.map(
      (since) =>
        travelling.find((asked) => asked.since === since) ??
        request(since, 0, signal, starts.length)
    );
    if (requests.some((asked) => !travelling.includes(asked))) await letRequestsLeave();
    return requests;
  }

  function isStillWanted({ since, senderId }) {
    // The shelf drops its cursor when it has lost records.
    if (cursor && !shelf.state().cursor) {
      cursor = undefined;
      sender.renew();
      caughtUp = false;
    }
    return since === cursor && senderId === sender.id;
  }

  /** Pulls until nothing is left, first waiting up to `wait` seconds for something new. */
  async function pull(wait, signal) {
    let travelling = [request(cursor, wait, signal)];
    while (travelling.length > 0) {
      const asked = travelling.shift();
      const page = await asked.answer;
      if (isStillWanted(asked)) travelling = await requestsAfter(page, travelling, signal);
      if (!signal.aborted && isStillWanted(asked)) {
        apply(page, asked);
        await Promise.allSettled(page.notices.map(async (notice) => onNotice(notice)));
      } else {
        travelling = [request(cursor, 0, signal)];
      }
    }
  }

  return { pull, isCaughtUp: () => caughtUp, cursor: () => cursor };
}
