import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

// What prebuild would write, from app.config.ts and every plugin.
let manifest, permissions, plist, entitlements;
beforeAll(() => {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, encoding: 'utf8' },
  );
  const { android, ios } = JSON.parse(json)._internal.modResults;
  manifest = android.manifest.manifest;
  permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  ({ infoPlist: plist, entitlements } = ios);
}, 180_000);

test('Android may record in a foreground service, survive its own jobs, count steps and buzz', () => {
  expect(permissions).toEqual(
    expect.arrayContaining([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'RECEIVE_BOOT_COMPLETED',
      'POST_NOTIFICATIONS',
      'ACTIVITY_RECOGNITION',
      'VIBRATE',
    ]),
  );
});

test('iOS may record and speak while locked, and says why it asks', () => {
  expect(plist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio']));
  expect(plist).toMatchObject({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('records your walk'),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('screen is locked'),
    NSMotionUsageDescription: expect.stringContaining('steps'),
  });
  // "Complete" protection would close the database whenever the phone is locked.
  expect(entitlements ?? {}).not.toHaveProperty(['com.apple.developer.default-data-protection']);
});

test('neither system is asked for the microphone or a media service', () => {
  expect(plist).not.toHaveProperty('NSMicrophoneUsageDescription');
  expect(permissions.filter((name) => /RECORD_AUDIO|MICROPHONE|MEDIA/.test(name))).toEqual([]);
  expect(JSON.stringify(manifest.application[0].service ?? [])).not.toMatch(/audio/i);
});

test('Android backs nothing up', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the entry file defines the location task before it loads the router', () => {
  expect(require('./package.json').main).toBe('index.ts');
  expect(readFileSync('index.ts', 'utf8')).toMatch(
    /'@state\/locationTask'[^]*'expo-router\/entry'/,
  );
});
