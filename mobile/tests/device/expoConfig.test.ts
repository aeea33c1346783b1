import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import spanish from '@/configs/translations/es/permissions.json';

const printed = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
const { ios, android } = JSON.parse(printed.toString())._internal.modResults;
const { manifest } = android.manifest;

test('iOS runs in the background only for calls and location', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
});

test('every usage string is written for Muster', () => {
  const strings = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(strings.filter(([, text]) => !text.startsWith('Muster '))).toEqual([]);
});

test('every usage string has its Spanish', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(Object.keys(spanish.ios).sort()).toEqual(keys.sort());
});

test('iOS lets a warning through Focus', () => {
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

test('Android is asked only for the permissions in use', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_CONNECT',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android does not back the copy up', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android’s storage is raised to hold 100,000 objects', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});
