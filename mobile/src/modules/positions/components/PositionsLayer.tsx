import { isStaff } from '@muster/domain/accounts/roles';
import { isStale, type LivePosition, type SubjectKind } from '@muster/domain/positions/position';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useStored } from '@/hooks/useStored';
import { MapMarkers } from '@/modules/map/components/MapMarkers';
import type { Marker } from '@/modules/map/drawing/marker';
import { useSelect, useSelectedId } from '@/modules/map/hooks/useSelection';
import { layersStore, type LayerGroup } from '@/modules/map/stores';
import { formatAge } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { useLookOf } from '../hooks/useLookOf';
import { useWatchPositions } from '../hooks/useWatchPositions';
import { positionsStore } from '../store';

const GROUPS: Record<SubjectKind, LayerGroup> = {
  person: 'people',
  vehicle: 'vehicles',
  drone: 'drones',
};

function isHidden(position: LivePosition, hidden: string[]): boolean {
  const { subjectKind, departmentId, connectorId } = position;
  return [GROUPS[subjectKind], departmentId, connectorId].some((id) => id && hidden.includes(id));
}

function markerOf(position: LivePosition, now: number): Omit<Marker, 'icon' | 'color'> {
  const { id, lat, lng, label, heading, recordedAt } = position;
  const marker = { id, lat, lng, title: label };
  return isStale(recordedAt, now)
    ? { ...marker, label: joinParts(label, formatAge(recordedAt, now)), isFaded: true }
    : { ...marker, label, heading };
}

function LiveMarkers({ myId }: { myId: string }): ReactElement {
  useWatchPositions();
  const positions = useStored(positionsStore, (state) => state.positions);
  const hidden = useStored(layersStore, (state) => state.hidden);
  const selectedId = useSelectedId('position');
  const select = useSelect();
  const lookOf = useLookOf();
  const now = useNow();

  const markers = useMemo(
    () =>
      [...positions.values()]
        .filter((position) => position.id !== myId && !isHidden(position, hidden))
        .map((position) => ({
          ...markerOf(position, now),
          ...lookOf(position),
          isSelected: position.id === selectedId,
        })),
    [positions, hidden, myId, selectedId, lookOf, now],
  );
  const open = useCallback((id: string) => select({ kind: 'position', id }), [select]);

  return <MapMarkers id="positions" level="units" markers={markers} onPress={open} />;
}

/** Live people, vehicles and drones. I am the blue dot instead. */
export function PositionsLayer(): ReactElement | null {
  const me = useMe();
  return isStaff(me) ? <LiveMarkers myId={me.id} /> : null;
}
