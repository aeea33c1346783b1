import { SECOND_MS } from '@muster/domain/time';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { toFix } from '../location/native';
import { toPermission } from '../permission';
import { AndroidJobs } from './androidJobs';
import type { TrackingAdapter } from './types';

const TASK = 'hazard-warnings';

// Android's foreground service runs on the permission to use location in front.
const needsPermission = Platform.OS === 'ios';

const androidJobs = new AndroidJobs();

export const nativeTracking: TrackingAdapter = {
  defineTask(task) {
    // An error, such as a lost signal, comes without locations. Hazards are still refreshed.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) => {
      const fixes = data?.locations?.map(toFix) ?? [];
      return Platform.OS === 'android' ? androidJobs.run(task, fixes) : task(fixes);
    });
  },

  async start({ title, body }) {
    androidJobs.noteAppOpened();
    // Android would report success, and bring no fix even once location is switched on.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location is switched off.');
    await Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: 2 * SECOND_MS,
      // By default, each of these two silences a phone that stands still.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    });
  },

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },

  checkPermission: async () =>
    needsPermission ? toPermission(await Location.getBackgroundPermissionsAsync()) : 'granted',
  requestPermission: async () =>
    needsPermission ? toPermission(await Location.requestBackgroundPermissionsAsync()) : 'granted',
};
