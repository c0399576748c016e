import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { expoCommand } from './lib/expo.js';
import { run } from './lib/run.js';

describe('the native projects that the config plugins make', () => {
  let config, ios, android;

  before(async () => {
    const env = { PUBLIC_URL: 'https://cosplay.example/' };
    config = JSON.parse(await run(expoCommand(['config', '--type', 'introspect', '--json'], env)));
    ({ ios, android } = config._internal.modResults);
  });

  it('ask iOS only for what the app uses, each time saying why', () => {
    const purposes = Object.entries(ios.infoPlist).filter(([key]) => /UsageDescription$/.test(key));
    assert.deepEqual(purposes.map(([key]) => key).sort(), [
      'NSCalendarsUsageDescription',
      'NSCalendarsWriteOnlyAccessUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const [key, purpose] of purposes) assert.doesNotMatch(purpose, /PRODUCT_NAME/, key);
  });

  it('ask Android only for what the app uses', () => {
    const asked = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].split('.').at(-1));
    assert.deepEqual(asked.sort(), [
      'ACCESS_COARSE_LOCATION',
      'BILLING',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('know the server, and claim its profile links and passkeys', () => {
    assert.equal(config.extra.serverUrl, 'https://cosplay.example');
    assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], [
      'applinks:cosplay.example',
      'webcredentials:cosplay.example',
    ]);
    const [activity] = android.manifest.manifest.application[0].activity;
    const verified = activity['intent-filter'].find(({ $ }) => $?.['android:autoVerify']);
    assert.deepEqual(verified.data[0].$, {
      'android:scheme': 'https',
      'android:host': 'cosplay.example',
      'android:pathPrefix': '/u/',
    });
  });

  it('may sync in the background on iOS', () => {
    assert.ok(ios.infoPlist.UIBackgroundModes.includes('processing'));
    assert.equal(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers.length, 1);
  });

  it("lift AsyncStorage's 6 MB limit on Android", () => {
    const size = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
    assert.equal(size.value, '200');
  });
});
