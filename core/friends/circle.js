import { remember } from '../remember.js';

export const EMPTY_CIRCLE = { friends: [], incoming: [], outgoing: [], blocked: [] };

const LISTS = Object.keys(EMPTY_CIRCLE);

const indexById = remember(
  (circle) =>
    new Map(LISTS.flatMap((list) => circle[list].map((tie) => [tie.id, { ...tie, list }])))
);

export const tieWith = (circle, personId) => indexById(circle).get(personId);

/** `self`, `none`, or the name of the circle's list that holds the person. */
export const standingWith = (circle, myId, personId) =>
  personId === myId ? 'self' : (tieWith(circle, personId)?.list ?? 'none');

/** The circle with this person in one list only, or in none. */
export const moveInCircle = (circle, person, destination) =>
  Object.fromEntries(
    LISTS.map((list) => {
      const others = circle[list].filter(({ id }) => id !== person.id);
      return [list, list === destination ? [person, ...others] : others];
    })
  );

/** The list that the other person is in, once the server has answered with this friendship. */
export function listFor(friendship, myId) {
  if (friendship.status === 'accepted') return 'friends';
  if (friendship.status === 'declined') return 'none';
  return friendship.requesterId === myId ? 'outgoing' : 'incoming';
}

/** Usernames are stored bare and in lower case, but typed as `@Moth_Thimble`. */
export const searchTerm = (typed) => typed.trim().replace(/^@/, '').toLowerCase();

export const holdsTerm = (term, texts) => texts.some((text) => text?.toLowerCase().includes(term));

export function peopleMatching(people, typed) {
  const term = searchTerm(typed);
  return people.filter(({ username, displayName }) => holdsTerm(term, [username, displayName]));
}
