// Each plugin asks for everything that its library can do, unless a permission is set to false.

const cameraPermission =
  'The camera scans profile codes and takes photos for your costumes and references.';

export const permissionPlugins = [
  ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
  [
    'expo-image-picker',
    {
      cameraPermission,
      microphonePermission: false,
      photosPermission: 'Photos that you choose become covers, references and task pictures.',
    },
  ],
  [
    'expo-calendar',
    {
      writeOnlyAccess: true,
      calendarPermission: 'Conventions that you choose are added to your calendar.',
      writeOnlyCalendarPermission: 'Conventions that you choose are added to your calendar.',
      remindersPermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Your position sorts events by distance when you turn on Near me. It is never stored.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

export const BLOCKED_ON_ANDROID = [
  // Sorting events by distance needs only a rough position.
  'ACCESS_FINE_LOCATION',
  // The calendar app's own dialog adds an event.
  'READ_CALENDAR',
  'WRITE_CALENDAR',
  // The QR code brightens only the app's own window.
  'WRITE_SETTINGS',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);
