import { toPosition } from '@muster/domain/geometry/distance';
import type { Incident } from '@muster/domain/incidents/incident';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { MapCanvas } from '@/modules/map/components/MapCanvas';
import { MapMarkers } from '@/modules/map/components/MapMarkers';
import { MyPosition } from '@/modules/map/components/MyPosition';
import { incidentMarker } from './IncidentsLayer';

function open(id: string): void {
  router.push(`/incidents/${id}`);
}

export function IncidentsMap({ incidents }: { incidents: Incident[] }): ReactElement {
  const markers = useMemo(
    () => incidents.map((incident) => ({ ...incidentMarker(incident), label: incident.title })),
    [incidents],
  );
  const coordinates = incidents.map(toPosition);
  return (
    <MapCanvas fit={coordinates.length > 0 ? { type: 'MultiPoint', coordinates } : null}>
      <MyPosition />
      <MapMarkers id="listed-incidents" level="incidents" markers={markers} onPress={open} />
    </MapCanvas>
  );
}
