import { latLngSchema, type LatLng } from '@muster/domain/geometry/schema';
import { useLocalSearchParams } from 'expo-router';

/** The place that the route's `lat` and `lng` name, if they name one. */
export function useRoutePlace(): LatLng | undefined {
  const { lat = '', lng = '' } = useLocalSearchParams<{ lat?: string; lng?: string }>();
  return latLngSchema.safeParse({ lat: parseFloat(lat), lng: parseFloat(lng) }).data;
}
