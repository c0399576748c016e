import { useSyncExternalStore } from 'react';
import { useLingering } from '../store/lingering';
import { stash } from '../store/stash';

function subscribe(listener) {
  const unlessLingering = () => useLingering.getState().taskIds.length === 0 && listener();
  const stops = [stash.subscribe(unlessLingering), useLingering.subscribe(unlessLingering)];
  return () => stops.forEach((stop) => stop());
}

/** `useStash` for the order of a list: it waits while a ticked task lingers. */
export const useSettled = (select) => useSyncExternalStore(subscribe, select);
