import { toPosition } from '@muster/domain/geometry/distance';
import type { Incident } from '@muster/domain/incidents/incident';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { ADD_BUTTON_SIZE } from '@/components/ui/AddButton';
import { MapCanvas } from '@/modules/map/components/MapCanvas';
import { MapMarkers } from '@/modules/map/components/MapMarkers';
import { MyPosition } from '@/modules/map/components/MyPosition';
import { spacing } from '@/styles/theme';
import { incidentMarker } from './IncidentsLayer';

// Room for the outermost labels, and for the add button.
const FRAMING = {
  covered: { left: spacing.xxl, right: spacing.xxl, bottom: ADD_BUTTON_SIZE + spacing.xxl },
};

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
    <MapCanvas
      fit={coordinates.length > 0 ? { type: 'MultiPoint', coordinates } : null}
      fitFraming={FRAMING}
    >
      <MyPosition />
      <MapMarkers
        labelsFromAfar
        id="listed-incidents"
        level="incidents"
        markers={markers}
        onPress={open}
      />
    </MapCanvas>
  );
}
