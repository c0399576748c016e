import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

/** Turns the screen fully up, and gives the function that puts it back. */
export async function raiseBrightness() {
  const before = await getBrightnessAsync();
  await setBrightnessAsync(1);
  // Setting the old level on Android would leave the app deaf to the system's own slider.
  return Platform.OS === 'android'
    ? restoreSystemBrightnessAsync
    : () => setBrightnessAsync(before);
}
