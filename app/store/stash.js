import { createStash } from '../data/stash/createStash.js';
import { storage } from '../device/storage';
import { openSession, useSession } from './session';

export const stash = createStash({ storage });

const userIdOf = (session) => session.user?.id ?? null;

async function open() {
  // Without a session there is still the guest's shelf to show.
  await openSession().catch(() => {});
  useSession.subscribe((session, before) => {
    if (userIdOf(session) !== userIdOf(before)) stash.open(userIdOf(session));
  });
  await stash.open(userIdOf(useSession.getState()));
}

let opening;

/** Opens the records of whoever is signed in, and follows the session from then on. */
export const openStash = () => (opening ??= open());
