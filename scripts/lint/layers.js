// Imports go one way: screens → components, hooks → store, device, data → core.

const app = (...folders) => folders.map((folder) => `./app/${folder}`);
const forbid = (target, from, message) => ({ target, from, message });

const zones = [
  forbid('./core', ['./app', './server', './scripts'], 'core imports nothing else of ours.'),
  forbid('./server', './app', 'The server shares code with the app only through core.'),
  forbid('./app', './server', 'The app shares code with the server only through core.'),
  forbid(app('components', 'hooks'), app('screens'), 'Only navigation imports screens.'),
  forbid(
    app('store', 'device', 'utils', 'constants'),
    app('screens', 'components', 'hooks'),
    'This layer sits below the interface.'
  ),
  forbid(
    app('data'),
    app('screens', 'components', 'hooks', 'navigation', 'store', 'device', 'theme'),
    'app/data runs in Node too: pass in what it needs.'
  ),
];

const frameworks = {
  regex: '^(react|react-dom|react-native.*|@react-native.*|expo.*|@expo/.*|zustand)(/|$)',
  message: 'This code runs without React and Expo.',
};

export const layerRules = { 'import/no-restricted-paths': ['error', { zones }] };

export const frameworkFreeRules = {
  'no-restricted-imports': ['error', { patterns: [frameworks] }],
};
