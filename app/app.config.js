export default {
  name: 'Cosplay Planner',
  slug: 'cosplay-planner',
  scheme: 'cosplayplanner',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.cosplayplanner' },
  android: { package: 'app.cosplayplanner' },
  web: { bundler: 'metro', output: 'single' },
  extra: { serverUrl: process.env.PUBLIC_URL },
};
