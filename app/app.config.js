import { palettes } from '../core/theme/palette.js';
import { BLOCKED_ON_ANDROID, permissionPlugins } from './plugins/permissions.js';

const { cream, dark } = palettes;
const { PUBLIC_URL, IOS_BUNDLE_ID, ANDROID_PACKAGE } = process.env;
const DEFAULT_APP_ID = 'app.cosplayplanner';

const server = PUBLIC_URL ? new URL(PUBLIC_URL) : undefined;
// A phone trusts app links and passkeys only for a domain served over HTTPS.
const linkedHosts = server?.protocol === 'https:' ? [server.hostname] : [];

export default {
  name: 'Cosplay Planner',
  slug: 'cosplay-planner',
  scheme: 'cosplayplanner',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  backgroundColor: cream.page,
  extra: { serverUrl: server?.origin },
  ios: {
    bundleIdentifier: IOS_BUNDLE_ID || DEFAULT_APP_ID,
    associatedDomains: linkedHosts.flatMap((host) => [
      `applinks:${host}`,
      `webcredentials:${host}`,
    ]),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: ANDROID_PACKAGE || DEFAULT_APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: cream.page },
    // Android 12 grants this at install. Later versions let the user allow it in Settings.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_ON_ANDROID,
    intentFilters: linkedHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/u/' }],
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: cream.page },
  plugins: [
    ...permissionPlugins,
    'expo-background-task',
    'expo-iap',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-notifications', { icon: './assets/splash.png', color: cream.accent }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: cream.page,
        dark: { image: './assets/splash.png', backgroundColor: dark.page },
      },
    ],
    ['./plugins/withLargerStorage.cjs', { megabytes: 200 }],
  ],
};
