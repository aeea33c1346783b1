import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as Speech from 'expo-speech';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { nativeNotifications } from '@/device/notifications/native';
import { nativeSpeech } from '@/device/speech/native';
import { nativeTracking } from '@/device/tracking/native';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => false,
  getBackgroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
  getNotificationChannelAsync: async () => ({ importance: 4 }),
}));

const WARNING = { link: '/objects/leak', tag: 'leak', urgent: true, alertKind: 'proximity' };
const notificationOf = (data, trigger = null) => ({ request: { content: { data }, trigger } });

describe('tracking', () => {
  test('keeps reporting while the phone stands still', async () => {
    await nativeTracking.start({ title: 'On', body: 'Checking' });

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'On' },
    });
  });

  test('hands the task the system’s locations as fixes', async () => {
    const task = jest.fn();
    nativeTracking.defineTask(task);
    const coords = { latitude: 40, longitude: -96, accuracy: 8, heading: -1, speed: 0 };

    await TaskManager.defineTask.mock.lastCall[1]({
      data: { locations: [{ coords, timestamp: 0 }] },
    });

    expect(task.mock.lastCall[0]).toMatchObject([{ lat: 40, lng: -96, accuracyM: 8 }]);
  });

  test('is not stopped unless it runs, as the system would throw', async () => {
    await nativeTracking.stop();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('needs a further permission on iOS alone', async () => {
    const expected = Platform.select({ ios: 'askable', android: 'granted' });

    expect(await nativeTracking.checkPermission()).toBe(expected);
  });
});

describe('notifications', () => {
  test('show a warning at once, as urgent, in place of an earlier one', async () => {
    await nativeNotifications.show({ title: 'Danger', body: '', data: WARNING });

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'leak',
      content: { sound: true, interruptionLevel: 'timeSensitive' },
      trigger: Platform.select({ ios: null, android: { channelId: 'hazards' } }),
    });
  });

  test('in front, sound the phone’s own warning and not the push of it', async () => {
    AppState.currentState = 'active';
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    const own = await handleNotification(notificationOf(WARNING));
    const pushed = await handleNotification(notificationOf(WARNING, { type: 'push' }));

    expect([own.shouldPlaySound, pushed.shouldPlaySound]).toEqual([true, false]);
  });

  test('count as denied when Android’s hazard channel is silenced', async () => {
    const expected = Platform.select({ ios: 'granted', android: 'denied' });

    expect(await nativeNotifications.checkPermission()).toBe(expected);
  });

  test('have no push token on a phone without push', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No Firebase app'));

    expect(await nativeNotifications.getPushDevice()).toBeNull();
  });

  test('report the tap that started the app, and then forget it', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: notificationOf(WARNING),
    });

    nativeNotifications.onTap(listener);

    expect(listener).toHaveBeenCalledWith(WARNING);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('ignore a tap whose link leads out of the app', () => {
    const listener = jest.fn();
    const notification = notificationOf({ ...WARNING, link: '//elsewhere.test' });
    Notifications.getLastNotificationResponse.mockReturnValue({ notification });

    nativeNotifications.onTap(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});

test('speech uses the user’s language', async () => {
  await nativeSpeech.say('Peligro', 'es');

  expect(Speech.speak.mock.lastCall).toMatchObject(['Peligro', { language: 'es' }]);
});
