import { useSyncExternalStore } from 'react';
import { stash } from '../store/stash';

/**
 * Reads from the stash, and redraws when the result changes. `select` must return one of the
 * stash's own results or a primitive: filter and sort afterwards, in `useMemo`.
 */
export const useStash = (select) => useSyncExternalStore(stash.subscribe, () => select(stash));
