import { needsLookUp, newestMetFirst } from '../../../core/friends/meetings.js';

// Only these answers settle a scan. A hotel network's own 404 or sign-in page must not.
const GONE = ['link_not_found', 'person_not_found'];
const NOTHING_TO_SEND = ['already_friends', 'already_requested', 'yourself'];
const REFUSED = ['too_many_friends'];

export const isGone = (error) => GONE.includes(error?.code);

/**
 * Finishes scans: finds out who each person is, and sends the requests that wait.
 * `lookUp(whom)` gives a profile and `request(person)` sends a request; both reject as `http` does.
 */
export function createMetQueue({ stash, book, canRequest, lookUp, request, onRefused }) {
  const hasWork = (met) => needsLookUp(met) || (met.requestWaiting && canRequest());

  // Newest first, as that is the person who is standing there.
  const next = () => stash.list('met').filter(hasWork).sort(newestMetFirst)[0];

  async function finish({ id, shareSlug, person, linkGone }) {
    try {
      if (!person && !linkGone) return book.amend(id, { person: await lookUp({ shareSlug }) });
      if (person) await request(person);
      return book.amend(id, { requestWaiting: false });
    } catch (error) {
      if (isGone(error)) return book.amend(id, { linkGone: true, requestWaiting: false });
      if (REFUSED.includes(error.code)) onRefused(error);
      else if (!NOTHING_TO_SEND.includes(error.code)) throw error;
      return book.amend(id, { requestWaiting: false });
    }
  }

  return {
    hasWork: () => stash.list('met').some(hasWork),
    /** Rejects at the first failure that is worth another try, leaving the rest waiting. */
    async drain() {
      for (let met = next(); met; met = next()) await finish(met);
    },
  };
}
