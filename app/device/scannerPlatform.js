import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Linking } from 'react-native';

export { useKeepAwake as useScreenKeptOn } from 'expo-keep-awake';

/** A phone's decoder is built in. */
export async function prepareDecoder() {}

export const openCameraSettings = () => Linking.openSettings();

/** A hall is too loud for a beep. */
export function buzz(isWelcome) {
  const { Success, Warning } = NotificationFeedbackType;
  notificationAsync(isWelcome ? Success : Warning).catch(() => {});
}
