import { incidentRecords, type Incident } from '@muster/domain/incidents/incident';
import { isUnderWay } from '@muster/domain/incidents/states';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useRecords } from '@/hooks/useRecords';
import { MapMarkers } from '@/modules/map/components/MapMarkers';
import type { Marker } from '@/modules/map/drawing/marker';
import { palette } from '@/modules/map/drawing/palette';
import { useSelect, useSelectedId } from '@/modules/map/hooks/useSelection';

export function incidentMarker(incident: Incident): Marker {
  const { id, lat, lng, title } = incident;
  const isFaded = !isUnderWay(incident);
  return { id, lat, lng, title, icon: 'incident', color: palette.ink, isFaded };
}

/** Has a source of its own, so that an incident never joins a cluster. */
export function IncidentsLayer(): ReactElement {
  const incidents = useRecords(incidentRecords);
  const selectedId = useSelectedId('incident');
  const select = useSelect();
  const open = useCallback((id: string) => select({ kind: 'incident', id }), [select]);
  const markers = useMemo(
    () =>
      incidents
        .filter(({ id, state }) => state !== 'closed' || id === selectedId)
        .map((incident) => ({
          ...incidentMarker(incident),
          isSelected: incident.id === selectedId,
        })),
    [incidents, selectedId],
  );
  return <MapMarkers id="incidents" level="incidents" markers={markers} onPress={open} />;
}
