import { holdsTerm, searchTerm, standingWith } from './circle.js';

export const needsLookUp = (met) => !met.person && !met.linkGone;
export const newestMetFirst = (a, b) => (a.metAt < b.metAt ? 1 : -1);

/**
 * Where things stand with a scanned person: one of `standingWith`'s answers, or `gone` (the link
 * died before it told who they are), `queued` or `needsAccount` (a request that is yet to be sent).
 */
export function meetingState(met, circle, myId) {
  if (met.linkGone && !met.person) return 'gone';
  const standing = met.person ? standingWith(circle, myId, met.person.id) : 'none';
  if (!met.requestWaiting || !['none', 'incoming'].includes(standing)) return standing;
  return myId ? 'queued' : 'needsAccount';
}

export function meetingsMatching(meetings, typed) {
  const term = searchTerm(typed);
  return meetings.filter(({ note, person }) =>
    holdsTerm(term, [note, person?.username, person?.displayName])
  );
}
