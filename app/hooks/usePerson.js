import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { standingWith, tieWith } from '../../core/friends/circle.js';
import { SLUG_PATTERN, tidySlug } from '../../core/profiles/links.js';
import { isGone } from '../data/people/metQueue.js';
import { metBook } from '../store/met';
import { profileQuery } from '../store/people';
import { useSession } from '../store/session';
import { useFriends } from './useFriends';
import { useStash } from './useStash';

const NOT_LOADED = { bio: '', socials: [], showcase: [] };

// The phone's own camera opens a scanned link here, so it is kept like any other scan.
function useKeptInMet(shareSlug) {
  const canKeep = useSession(
    ({ status, user }) => status !== 'welcome' && shareSlug !== user?.shareSlug
  );
  useEffect(() => {
    if (!canKeep || !SLUG_PATTERN.test(shareSlug ?? '')) return undefined;
    const { id, isNew } = metBook.keep(shareSlug);
    return () => isNew && metBook.removeIfEmpty(id);
  }, [canKeep, shareSlug]);
}

/** The person whom a route's `shareSlug`, `userId` or `username` points at. */
export function usePerson({ shareSlug: typedSlug, userId, username }) {
  const shareSlug = typedSlug && tidySlug(typedSlug);
  const { circle, myId } = useFriends();
  const meetings = useStash((stash) => stash.list('met'));
  useKeptInMet(shareSlug);

  const scanned = meetings.find((met) => met.shareSlug === shareSlug);
  const knownId = userId ?? scanned?.person?.id;
  const byLink = useQuery({ ...profileQuery({ shareSlug }), enabled: Boolean(shareSlug) });
  // Someone who reset their link after the scan can still be asked by name.
  const goesByName = Boolean(myId && (knownId || username) && (!shareSlug || isGone(byLink.error)));
  const whom = knownId ? { userId: knownId } : { username };
  const byName = useQuery({ ...profileQuery(whom), enabled: goesByName });

  const query = goesByName ? byName : byLink;
  const known = tieWith(circle, knownId) ?? scanned?.person;
  const profile = query.data ?? (known && { ...NOT_LOADED, ...known });
  return {
    shareSlug,
    query,
    profile,
    gone: isGone(query.error),
    standing: profile ? standingWith(circle, myId, profile.id) : 'none',
    met: scanned ?? (profile && meetings.find((met) => met.person?.id === profile.id)),
  };
}
