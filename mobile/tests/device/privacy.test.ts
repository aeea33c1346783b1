import * as Sentry from '@sentry/react-native';
import * as SecureStore from 'expo-secure-store';
import { startCrashReports, withoutPersonalData } from '@/device/crashReports';
import { nativeSecrets } from '@/device/secrets/native';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('crash reports are off without a DSN', () => {
  startCrashReports(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a crash report holds no position, message text or address', () => {
  const report = withoutPersonalData({
    exception: { values: [{ type: 'Error', value: 'Could not send "Close Mill Street"' }] },
    breadcrumbs: [{ data: { url: '/route?from=40.8112,-96.6998' } }],
    user: { email: 'engine-4@cedarbend.test' },
    extra: { lat: 40.8112 },
    contexts: { device: { name: 'engine-4', model: 'Pixel 9' }, state: { lat: 40.8112 } },
  });

  expect(JSON.stringify(report)).not.toMatch(/Mill Street|40\.8112|engine-4/);
});

test('the token is stored so that a locked iPhone can read it', async () => {
  await nativeSecrets.write('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'after first unlock',
  });
});
