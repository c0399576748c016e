import { requireOptionalNativeModule } from 'expo';

// The library throws on import where its native half is missing, as it is in Expo Go.
export const loadPasskeyModule = () =>
  requireOptionalNativeModule('ReactNativePasskeys') && require('react-native-passkeys');
