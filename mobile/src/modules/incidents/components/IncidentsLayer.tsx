import { incidentRecords, type Incident } from '@muster/domain/incidents/incident';
import { isUnderWay } from '@muster/domain/incidents/states';
import { anchorsOf } from '@muster/domain/map/anchors';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useRecords } from '@/hooks/useRecords';
import { MapMarkers } from '@/modules/map/components/MapMarkers';
import type { Marker } from '@/modules/map/drawing/marker';
import { palette } from '@/modules/map/drawing/palette';
import { stepAside } from '@/modules/map/drawing/stepAside';
import { useViewport } from '@/modules/map/hooks/useCanvas';
import { useHazards } from '@/modules/map/hooks/useHazards';
import { useSelect, useSelectedId } from '@/modules/map/hooks/useSelection';

export function incidentMarker(incident: Incident): Marker {
  const { id, lat, lng, title } = incident;
  const isFaded = !isUnderWay(incident);
  return { id, lat, lng, title, icon: 'incident', color: palette.ink, isFaded };
}

/**
 * Has a source of its own, so that an incident never joins a cluster. An incident is often opened
 * on a hazard's spot, and is then drawn beside the hazard's marker.
 */
export function IncidentsLayer(): ReactElement {
  const incidents = useRecords(incidentRecords);
  const selectedId = useSelectedId('incident');
  const select = useSelect();
  const open = useCallback((id: string) => select({ kind: 'incident', id }), [select]);
  const hazards = useHazards();
  const hazardSpots = useMemo(
    () => hazards.flatMap(({ geometry }) => anchorsOf(geometry)),
    [hazards],
  );
  // In quarters, so that a pinch does not redraw the markers at every step.
  const zoom = Math.floor(useViewport().zoom * 4) / 4;

  const markers = useMemo(
    () =>
      incidents
        .filter(({ id, state }) => state !== 'closed' || id === selectedId)
        .map((incident) => ({
          ...incidentMarker(incident),
          ...stepAside(incident, hazardSpots, zoom),
          isSelected: incident.id === selectedId,
        })),
    [incidents, selectedId, hazardSpots, zoom],
  );
  return <MapMarkers id="incidents" level="incidents" markers={markers} onPress={open} />;
}
