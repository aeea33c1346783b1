import type { Geometry, LatLng } from '@muster/domain/geometry/schema';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { router } from 'expo-router';
import type { Core } from '@/services/core';
import { serverNow } from '@/services/serverTime';
import { pointAt } from './drawing/geoJson';
import { extentOf } from './drawing/objects';
import { focusStore, type Selection } from './stores';

export interface MapTarget {
  geometry?: Geometry;
  place?: LatLng;
  /** Opens its sheet. A selected object needs neither `geometry` nor `place`. */
  selection?: Selection;
}

type Needs = Pick<Core, 'records' | 'stores'>;

function destinationOf(services: Needs, target: MapTarget): Geometry | null {
  const { geometry, place, selection } = target;
  const object = selection?.kind === 'object' && services.records.get(objectRecords, selection.id);
  if (object) return extentOf(object, serverNow(services));
  return geometry ?? (place ? pointAt(place) : null);
}

/** Goes to the Map tab, from anywhere, and brings the target into view. */
export function showOnMap(services: Needs, target: MapTarget): void {
  services.stores.get(focusStore).setState({
    selection: target.selection ?? null,
    destination: destinationOf(services, target),
  });
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
