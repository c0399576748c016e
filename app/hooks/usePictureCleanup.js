import { useEffect } from 'react';
import { showToast } from '../components/ui/toasts';
import { recoverInterruptedPhotos } from '../device/photos';
import { sweepPictures } from '../store/pictures';
import { queryClient } from '../store/queryClient';
import { addReferences } from '../store/references';
import { useSession } from '../store/session';
import { t } from '../utils/i18n';

const SWEEP_AFTER_MS = 20_000;

// A sweep that fails is made up for by the next.
const sweep = (options) => sweepPictures(options).catch(() => {});

function sweepUnseen() {
  const shown = queryClient.getQueryCache().findAll({ queryKey: ['picture'] });
  return sweep({ onScreen: shown.map(({ queryKey }) => queryKey[1]) });
}

// The form that asked for the photo closed with the app, so References is the only home for it.
async function keepInterruptedPhotos() {
  const photos = await recoverInterruptedPhotos();
  if (photos.length === 0) return;
  addReferences(photos, { category: 'costume' });
  showToast(t('references.recovered'));
}

export function usePictureCleanup() {
  useEffect(() => {
    keepInterruptedPhotos().catch((problem) => showToast(problem.message));
    const timer = setTimeout(sweepUnseen, SWEEP_AFTER_MS);
    // The session changes only after the account's records have been erased.
    const stopWatching = useSession.subscribe(({ user, expired }, before) => {
      if (before.user && !user && !expired) sweep({ atOnce: true });
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, []);
}
