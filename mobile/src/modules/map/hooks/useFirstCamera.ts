import { positionsOf } from '@muster/domain/geometry/schema';
import { boundsOf, cameraShowing, STREET_ZOOM, type Camera } from '@muster/domain/map/viewport';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { departmentRecords } from '@muster/domain/organizations/department';
import { organizationRecords } from '@muster/domain/organizations/organization';
import { useEffect, useState } from 'react';
import { Dimensions } from 'react-native';
import { useServices } from '@/hooks/useServices';
import type { Services } from '@/services/services';
import { stopAll } from '@/services/subscriptions';
import { cameraStore } from '@/store/camera';
import { freshnessStore } from '@/store/connection';
import { myLocationStore } from '@/store/myLocation';

export const WHOLE_WORLD: Camera = { lat: 30, lng: -40, zoom: 1 };

/** Nobody works from so far out, so such a view is never worth keeping. */
export function isFarOut({ zoom }: Camera): boolean {
  return zoom < WHOLE_WORLD.zoom + 1;
}

// Another city's public objects would pull the view away from one's own.
function cameraOnOwnObjects({ records, account }: Services): Camera | null {
  const positions = records
    .all(objectRecords)
    .filter(
      ({ ownerDeptId }) =>
        records.get(departmentRecords, ownerDeptId)?.orgId === account.user?.orgId,
    )
    .flatMap(({ geometry }) => positionsOf(geometry));
  return positions.length > 0 ? cameraShowing(boundsOf(positions), Dimensions.get('window')) : null;
}

function cameraOnMe({ stores }: Services): Camera | null {
  const { fix } = stores.get(myLocationStore).getState();
  const mayStillGetObjects = stores.get(freshnessStore).getState().syncedAt === null;
  return fix && !mayStillGetObjects ? { lat: fix.lat, lng: fix.lng, zoom: STREET_ZOOM } : null;
}

function findFirstCamera(services: Services): Camera | null {
  const { stores, records, account } = services;
  return (
    stores.get(cameraStore).getState().camera ??
    records.get(organizationRecords, account.user?.orgId ?? '')?.homeView ??
    cameraOnOwnObjects(services) ??
    cameraOnMe(services)
  );
}

/** Where a map starts. It is null until that is known, and then never changes. */
export function useFirstCamera(): Camera | null {
  const services = useServices();
  const [camera, setCamera] = useState(() => findFirstCamera(services));

  useEffect(() => {
    if (camera) return;
    const lookAgain = (): void => setCamera(findFirstCamera(services));
    return stopAll(
      services.stores.get(freshnessStore).subscribe(lookAgain),
      services.stores.get(myLocationStore).subscribe(lookAgain),
    );
  }, [camera, services]);

  return camera;
}
