import type { PublicAlert } from '@muster/domain/alerts/publicAlert';
import { anchorsOf } from '@muster/domain/map/anchors';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import type { MapLayer } from '@/device/map/types';
import { MapMarkers } from '@/modules/map/components/MapMarkers';
import { MapSource } from '@/modules/map/components/MapSource';
import { collection, feature } from '@/modules/map/drawing/geoJson';
import { labelFor } from '@/modules/map/drawing/marker';
import { usePublicAlerts } from '../hooks/usePublicAlerts';

// Teal with a solid edge, so that it is not taken for a danger zone.
const COLOR = '#0E8FB3';
const LOOK = { icon: 'broadcast', color: COLOR };
const LAYERS: MapLayer[] = [
  { type: 'fill', paint: { 'fill-color': COLOR, 'fill-opacity': 0.14 } },
  { type: 'line', paint: { 'line-color': COLOR, 'line-width': 2.5 } },
];

interface Props {
  alerts: Pick<PublicAlert, 'id' | 'title' | 'area'>[];
  onPress?: (id: string) => void;
}

export function AlertAreas({ alerts, onPress }: Props): ReactElement {
  const areas = useMemo(() => collection(alerts.map(({ area }) => feature(area))), [alerts]);
  const markers = useMemo(
    () =>
      alerts.flatMap(({ id, title, area }) =>
        anchorsOf(area).map((place) => ({ ...place, ...LOOK, id, title, label: labelFor(title) })),
      ),
    [alerts],
  );
  return (
    <>
      <MapSource id="public-alert-areas" level="zones" data={areas} layers={LAYERS} />
      <MapMarkers id="public-alerts" level="objects" markers={markers} onPress={onPress} />
    </>
  );
}

function open(id: string): void {
  router.push(`/public-alerts/${id}`);
}

export function PublicAlertsLayer(): ReactElement {
  return <AlertAreas alerts={usePublicAlerts()} onPress={open} />;
}
