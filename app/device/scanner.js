import { Camera, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { prepareDecoder } from './scannerPlatform';

export { CameraView } from 'expo-camera';
export { getStringAsync as readClipboard } from 'expo-clipboard';
export { buzz, openCameraSettings, useScreenKeptOn } from './scannerPlatform';

export const QR_ONLY = { barcodeTypes: ['qr'] };

export const isCameraAllowed = async () => (await Camera.getCameraPermissionsAsync()).granted;

/** Asks for the camera if need be. Resolves to `{ granted, canAskAgain }`. */
export async function prepareCamera() {
  const [permission] = await Promise.all([
    Camera.requestCameraPermissionsAsync(),
    prepareDecoder(),
  ]);
  return permission;
}

/** The text of each QR code in a picture that the user picks, or null if they pick none. */
export async function scanSavedPicture() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (!assets?.length) return null;
  await prepareDecoder();
  const codes = await scanFromURLAsync(assets[0].uri, QR_ONLY.barcodeTypes);
  return codes.map(({ data }) => data);
}
