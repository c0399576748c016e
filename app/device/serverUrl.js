import Constants from 'expo-constants';

/** `PUBLIC_URL` at the time the app was built. */
export const serverUrl = Constants.expoConfig?.extra?.serverUrl;
