import { useState } from 'react';
import { showViewfinder } from '../components/Picture/PhotoCamera';
import { showMenu } from '../components/ui/dialogs';
import { pickPhotos, takePhoto } from '../device/photos';
import { t } from '../utils/i18n';

/** `choose()` offers the camera and the library, then calls `onPicked([{ key, bytes }])`. */
export function usePhotoPicker({ limit, onPicked }) {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);

  async function pick(source) {
    setError(null);
    setBusy(true);
    try {
      const photos = await (source === 'camera' ? takePhoto(showViewfinder) : pickPhotos(limit));
      if (photos.length > 0) onPicked(photos);
    } catch (problem) {
      setError(problem.message);
    }
    setBusy(false);
  }

  const choose = () =>
    showMenu(t('pictures.add'), [
      { title: t('pictures.camera'), icon: 'camera', onPress: () => pick('camera') },
      { title: t('pictures.library'), icon: 'image', onPress: () => pick('library') },
    ]);

  return { choose, busy, error };
}
