// Stand-ins for the native modules that jest-expo leaves out or leaves empty. A test file's own
// jest.mock() replaces any of them.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

jest.mock('expo-network', () => require('./standIns/network'));
jest.mock('expo-notifications', () => require('./standIns/notifications'));
jest.mock('expo-secure-store', () => require('./standIns/secureStore'));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => {
  const types = jest.requireActual('expo-background-task/build/BackgroundTask.types');
  return {
    ...types,
    getStatusAsync: jest.fn(async () => types.BackgroundTaskStatus.Available),
    registerTaskAsync: jest.fn(async () => {}),
    unregisterTaskAsync: jest.fn(async () => {}),
  };
});

jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = {
    scheme: 'cosplayplanner',
    extra: { serverUrl: process.env.TEST_SERVER_URL },
  };
  const storeBuild = { expoConfig, executionEnvironment: 'bare' };
  return { ...constants, __esModule: true, default: { ...constants.default, ...storeBuild } };
});

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID, webcrypto } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
  };
});

// A host element keeps its props, so a test can read them and fire its onChange.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(() => false),
  create: jest.fn(),
  get: jest.fn(),
}));

// Nothing is laid out under Jest, so FlashList is told of a tall screen with short rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(40),
  };
});
