import { useMemo, useState } from 'react';
import { referencesFor, storageUsed, totalBytes } from '../../core/references';
import { showToast } from '../components/ui/toasts';
import { addReferences } from '../store/references';
import { useSession } from '../store/session';
import { t } from '../utils/i18n';
import { useLimits } from './useLimits';
import { usePhotoPicker } from './usePhotoPicker';
import { useStash } from './useStash';

const MAX_PICKED_AT_ONCE = 30;

export function useReferences(projectId) {
  const all = useStash((stash) => stash.list('reference'));
  return useMemo(() => referencesFor(all, projectId), [all, projectId]);
}

export function useStorage() {
  const user = useSession((session) => session.user);
  const used = useStash((stash) => storageUsed(user, stash.list('reference')));
  return { used, limit: useLimits().storageBytes };
}

/** The photo picker, saving what is picked as references. `overQuota` follows a refusal. */
export function useReferencePicker({ projectId, category = 'costume' }) {
  const { used, limit } = useStorage();
  const isGuest = useSession((session) => !session.user);
  const [refusedBytes, setRefusedBytes] = useState(0);

  function onPicked(photos) {
    // An account's uploads are measured by the server, and a refused one stays on the device.
    const fits = !isGuest || used + totalBytes(photos) <= limit;
    setRefusedBytes(fits ? 0 : totalBytes(photos));
    if (!fits) return;
    addReferences(photos, { category, projectId });
    const name = t(`references.categories.${category}`);
    showToast(t('references.added', { count: photos.length, category: name }));
  }

  const picker = usePhotoPicker({ limit: MAX_PICKED_AT_ONCE, onPicked });
  const overQuota = refusedBytes > 0 && used + refusedBytes > limit;
  return { ...picker, overQuota };
}
