import { useEffect } from 'react';
import { askBeforeClosing } from '../device/unsavedWork';
import { useStash } from './useStash';

/** While storage is full, the latest edits are only in memory. */
export function useStorageGuard() {
  const isFailing = useStash((stash) => stash.storageFailure() === 'write');
  useEffect(() => (isFailing ? askBeforeClosing() : undefined), [isFailing]);
}
