import { useEffect } from 'react';
import { askBeforeClosing } from '../device/unsavedWork';
import { stash } from '../store/stash';
import { useStash } from './useStash';

/** While an edit is only in memory, for a moment or because storage is failing, closing loses it. */
export function useStorageGuard() {
  const isFailing = useStash(({ storageFailure }) => storageFailure() === 'write');
  useEffect(() => (isFailing ? askBeforeClosing() : undefined), [isFailing]);
  useEffect(() => stash.onSave(() => stash.shelf().flush().then(askBeforeClosing())), []);
}
