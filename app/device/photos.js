import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { MAX_PICTURE_SIDE } from '../../core/pictures.js';
import { t } from '../utils/i18n';
import { newId } from './ids';
import { imageFiles } from './imageFiles';
import { toJpeg } from './jpeg';

const PHOTO_FORMAT = { longSide: MAX_PICTURE_SIDE, quality: 0.85 };

const problem = (code, details) =>
  Object.assign(new Error(t(`pictures.problem.${code}`, details)), { code });

const failWith = (code, details) => () => Promise.reject(problem(code, details));

function openLibrary(limit) {
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  }).catch(failWith('not_a_picture'));
}

// One at a time: each decoded photo takes about 50 MB.
async function keepAll(assets) {
  const photos = [];
  for (const { uri, fileName } of assets) {
    const jpeg = await toJpeg(uri, PHOTO_FORMAT).catch(
      failWith(fileName ? 'unreadable' : 'not_a_picture', { name: fileName })
    );
    const key = newId();
    await imageFiles.write(key, jpeg).catch(failWith('device_full'));
    photos.push({ key, bytes: jpeg.length });
  }
  return photos;
}

/**
 * Resolves to `[{ key, bytes }]`, with each photo re-encoded and stored, or to `[]` on cancel.
 * Rejects with an error whose message is for the user.
 */
export async function pickPhotos(limit) {
  const { assets } = await openLibrary(limit);
  // Browsers and older Android pickers ignore the limit.
  if (assets?.length > limit) throw problem('too_many', { count: limit });
  return keepAll(assets ?? []);
}

/** Like `pickPhotos`, for one shot from the viewfinder that `shoot` opens. */
export async function takePhoto(shoot) {
  const { granted } = await Camera.requestCameraPermissionsAsync().catch(failWith('no_camera'));
  if (!granted) throw problem('camera_denied');
  const shot = await shoot().catch(failWith('no_camera'));
  return keepAll(shot ? [shot] : []);
}

/** The photos that were being picked when Android closed the app to free memory. */
export async function recoverInterruptedPhotos() {
  const result = await ImagePicker.getPendingResultAsync();
  return keepAll(result?.assets ?? []);
}
