import { useEffect, useState } from 'react';
import { listNotSaved } from '../data/sync/notSaved.js';
import { stash } from '../store/stash';

/** The list under "Not saved", read again on every change to the stash. */
export function useNotSaved() {
  const [items, setItems] = useState(() => listNotSaved(stash));
  useEffect(() => {
    const read = () => setItems(listNotSaved(stash));
    read();
    return stash.subscribe(read);
  }, []);
  return items;
}
