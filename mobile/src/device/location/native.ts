import type { Fix } from '@muster/domain/geometry/fix';
import { SECOND_MS } from '@muster/domain/time';
import * as Location from 'expo-location';
import { toPermission } from '../permission';
import type { LocationAccess, LocationAdapter } from './types';

const UNKNOWN_ACCURACY_M = 1000;

export function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const { latitude, longitude, accuracy, heading, speed } = coords;
  // Without a course, iOS reports -1 and Android 0.
  const hasCourse = heading !== null && heading >= 0 && (speed ?? 0) > 0;
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : UNKNOWN_ACCURACY_M,
    heading: hasCourse ? heading : null,
    recordedAt: new Date(timestamp).toISOString(),
  };
}

function toAccess(answer: Location.LocationPermissionResponse): LocationAccess {
  return {
    permission: toPermission(answer),
    isPrecise: answer.ios?.accuracy !== 'reduced' && answer.android?.accuracy !== 'coarse',
  };
}

export const nativeLocation: LocationAdapter = {
  checkAccess: async () => toAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => toAccess(await Location.requestForegroundPermissionsAsync()),

  async watch(listener) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: SECOND_MS,
        // Android's default distance filter would silence a phone that stands still.
        distanceInterval: 0,
        // Declining Android's dialog returns to the app, which would watch anew and ask for ever.
        mayShowUserSettingsDialog: false,
      },
      (location) => listener(toFix(location)),
    );
    return () => subscription.remove();
  },
};
