// Jest runs CommonJS, so Babel must also translate the libraries that ship only ES modules.
const UNTRANSLATED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  'nativewind',
  'country-to-currency',
  '@exodus',
  'jschardet',
  'nanoid',
  'unzipit',
  'uuid',
];

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.native.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/standIns.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/setUpEachFile.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/testing/phoneStyles.js',
    // Jest has no XMLHttpRequest. Node's build of axios reaches the real server without it.
    '^axios$': require.resolve('axios'),
    // The build that Metro gives a phone.
    '^jschardet$': '<rootDir>/../node_modules/jschardet/dist/jschardet.esm.min.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSLATED.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  projects: [phone('ios'), phone('android')],
  globalSetup: '<rootDir>/testing/globalSetup.cjs',
  globalTeardown: '<rootDir>/testing/globalTeardown.cjs',
  // A file's first test also pays for translating the whole app when the cache is cold.
  testTimeout: 120_000,
};
