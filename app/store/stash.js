import { createStash } from '../data/stash/createStash.js';
import { storage } from '../device/storage';
import { openSession, useSession } from './session';

export const stash = createStash({ storage });

const userIdOf = (session) => session.user?.id ?? null;

async function open() {
  // The guest's shelf is needed with an account too, and is all there is to show without a session.
  await Promise.allSettled([openSession(), stash.open()]);
  useSession.subscribe((session, before) => {
    if (userIdOf(session) !== userIdOf(before)) stash.open(userIdOf(session));
  });
  await stash.open(userIdOf(useSession.getState()));
}

let opening;

/** Opens the records of whoever is signed in, and follows the session from then on. */
export const openStash = () => (opening ??= open());
