import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { t } from '@/configs/translations';
import type { MapLayer } from '@/device/map/types';
import { MapMarkers } from '@/modules/map/components/MapMarkers';
import { MapSource } from '@/modules/map/components/MapSource';
import { collection, feature, pointAt } from '@/modules/map/drawing/geoJson';
import type { Marker } from '@/modules/map/drawing/marker';
import { palette } from '@/modules/map/drawing/palette';
import { useOthersEmergencies } from '../hooks/useEmergencies';

const HALO: MapLayer[] = [30, 46].map((size) => ({
  type: 'circle',
  paint: { 'circle-radius': size, 'circle-color': palette.zone, 'circle-opacity': 0.28 },
}));

function open(id: string): void {
  router.navigate(`/emergencies/${id}`);
}

/** No layer toggle hides it. */
export function EmergenciesLayer(): ReactElement {
  const emergencies = useOthersEmergencies();
  const markers = useMemo(
    () =>
      emergencies.flatMap(({ id, displayName, fix }): Marker[] => {
        if (!fix) return [];
        const title = t('emergency.needsHelp', { name: displayName });
        const { lat, lng } = fix;
        return [{ id, lat, lng, title, label: title, icon: 'person', color: palette.hazard }];
      }),
    [emergencies],
  );
  const halos = useMemo(() => collection(markers.map((each) => feature(pointAt(each)))), [markers]);

  return (
    <>
      <MapSource id="emergency-halos" level="shapes" data={halos} layers={HALO} />
      <MapMarkers id="emergencies" level="tools" markers={markers} onPress={open} />
    </>
  );
}
