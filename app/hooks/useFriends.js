import { useQuery } from '@tanstack/react-query';
import { EMPTY_CIRCLE } from '../../core/friends/circle.js';
import { remember } from '../../core/remember.js';
import { circleQuery } from '../store/people';
import { useSession } from '../store/session';
import { compareNames } from '../utils/format';

// The server announces every change, so a newly drawn row need not ask again. An answer from an
// earlier launch may have been stored before its last change.
const LAUNCHED_AT = Date.now();
const FRESH_MS = 30_000;
const staleTime = ({ state }) => (state.dataUpdatedAt > LAUNCHED_AT ? FRESH_MS : 0);

const byName = remember((people) =>
  [...people].sort((a, b) => compareNames(a.displayName, b.displayName))
);

/** `friends` are people in name order, `circle` adds requests and blocks. Both are empty for a guest. */
export function useFriends() {
  const myId = useSession((session) => session.user?.id);
  const query = useQuery({ ...circleQuery, enabled: Boolean(myId), staleTime });
  const circle = query.data ?? EMPTY_CIRCLE;
  return { friends: byName(circle.friends), circle, myId, query };
}
