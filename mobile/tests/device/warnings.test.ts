import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as Speech from 'expo-speech';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { nativeLocation } from '@/device/location/native';
import { nativeNotifications } from '@/device/notifications/native';
import { nativeSpeech } from '@/device/speech/native';
import { AndroidJobs } from '@/device/tracking/androidJobs';
import { nativeTracking } from '@/device/tracking/native';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  watchPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => false,
  getBackgroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5 },
  AndroidAudioUsage: { ALARM: 4 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationChannelAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
}));

const NOTICE = { title: 'On', body: 'Checking' };
const WARNING = { link: '/objects/leak', tag: 'leak', urgent: true, alertKind: 'proximity' };
const notificationOf = (data, trigger = null) => ({
  request: { identifier: data.tag, content: { data }, trigger },
});

function pushInTray(title, secondsAgo) {
  const pushedAt = Date.now() - secondsAgo * 1000;
  const content = { title };
  const foreignId = 'expo-notifications://foreign_notifications?tag=leak&id=0';
  return Platform.select({
    ios: {
      date: pushedAt / 1000,
      request: { identifier: 'leak', content, trigger: { type: 'push' } },
    },
    android: { date: pushedAt, request: { identifier: foreignId, content, trigger: null } },
  });
}

function allowNotifications({ allowsSound = true, importance = 5 }) {
  const ios = Platform.select({ ios: { allowsSound } });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, ios });
  const sound = allowsSound ? 'default' : null;
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance, sound });
}

describe('tracking', () => {
  test('keeps reporting while the phone stands still', async () => {
    await nativeTracking.start(NOTICE);

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'On' },
    });
  });

  test('hands the task the system’s locations as fixes', async () => {
    const task = jest.fn(async () => {});
    nativeTracking.defineTask(task);
    await nativeTracking.start(NOTICE);
    const coords = { latitude: 40, longitude: -96, accuracy: 8, heading: -1, speed: 0 };

    await TaskManager.defineTask.mock.lastCall[1]({
      data: { locations: [{ coords, timestamp: 0 }] },
    });

    expect(task.mock.lastCall[0]).toMatchObject([{ lat: 40, lng: -96, accuracyM: 8 }]);
  });

  test('does not pass for started while the phone’s location is off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

    await expect(nativeTracking.start(NOTICE)).rejects.toThrow('Location is switched off.');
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

describe('Android’s job for a fix', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function hangOnServer(_fixes, onChecked) {
    onChecked();
    return new Promise(() => {});
  }

  async function hasEnded(run) {
    const ended = jest.fn();
    void run.then(ended);
    await jest.runAllTimersAsync();
    return ended.mock.calls.length > 0;
  }

  test('ends without waiting for the server', async () => {
    const jobs = new AndroidJobs();
    jobs.noteAppOpened();

    expect(await hasEnded(jobs.run(hangOnServer, []))).toBe(true);
  });

  test('keeps an app with no screen loaded until it is opened', async () => {
    const jobs = new AndroidJobs();
    const run = jobs.run(hangOnServer, []);
    expect(await hasEnded(run)).toBe(false);

    jobs.noteAppOpened();

    expect(await hasEnded(run)).toBe(true);
  });

  test('ends while an earlier one keeps the app loaded', async () => {
    const jobs = new AndroidJobs();
    void jobs.run(hangOnServer, []);

    expect(await hasEnded(jobs.run(hangOnServer, []))).toBe(true);
  });
});

test('watching the position opens no dialog, which would return each time it is declined', async () => {
  await nativeLocation.watch(jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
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

  test('in front, show a warning’s banner, which no camera or document covers', async () => {
    AppState.currentState = 'active';
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification(notificationOf(WARNING))).toMatchObject({
      shouldShowBanner: true,
    });
  });

  test.each([
    ['are silent when a push has just said the same', 'Danger', 10, false],
    ['sound when the same push came minutes ago', 'Danger', 300, true],
    ['sound when the push said less', 'Hazard nearby', 10, true],
  ])('%s', async (_name, pushedTitle, secondsAgo, sound) => {
    const tray = [pushInTray(pushedTitle, secondsAgo)];
    Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce(tray);

    await nativeNotifications.show({ title: 'Danger', body: '', data: WARNING });

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.sound).toBe(sound);
  });

  async function scheduleNotice() {
    Notifications.scheduleNotificationAsync.mockClear();
    await nativeNotifications.schedule({ title: 'Stopped', body: '', data: WARNING }, 600_000);
    return Notifications.scheduleNotificationAsync.mock.calls.flat();
  }

  test('leave a later one with the system, under its tag', async () => {
    const [request] = await scheduleNotice();

    expect(request).toMatchObject({
      identifier: 'leak',
      trigger: { type: 'timeInterval', seconds: 600 },
    });
  });

  test('repeat a later one on Android, so that it outlasts a flat battery', async () => {
    const requests = await scheduleNotice();

    expect(requests.some(({ trigger }) => trigger.repeats)).toBe(Platform.OS === 'android');
  });

  test('leave nothing with the system once a later one is called off', async () => {
    const requests = await scheduleNotice();

    await nativeNotifications.unschedule('leak');

    expect(Notifications.cancelScheduledNotificationAsync.mock.calls.flat()).toEqual(
      expect.arrayContaining(requests.map(({ identifier }) => identifier)),
    );
  });

  test('of hazards sound as alarms on Android', async () => {
    await nativeNotifications.createChannels({ urgent: 'Hazards', ordinary: 'Updates' });

    const channel = new Map(Notifications.setNotificationChannelAsync.mock.calls).get('hazards');
    expect(channel?.audioAttributes).toEqual(Platform.select({ android: { usage: 4 } }));
  });

  test('count as denied when they are allowed without sound', async () => {
    allowNotifications({ allowsSound: false });

    expect(await nativeNotifications.checkPermission()).toBe('denied');
  });

  test('count as denied when Android’s hazard channel is made unimportant', async () => {
    allowNotifications({ importance: 4 });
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
