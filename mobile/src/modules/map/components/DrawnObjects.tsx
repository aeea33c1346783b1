import { anchorsOf } from '@muster/domain/map/anchors';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { isLiveHazard } from '@muster/domain/warnings/hazard';
import { useMemo, type ReactElement } from 'react';
import type { MapLevel } from '@/device/map/types';
import type { Local } from '@/store/records';
import { collection, feature } from '../drawing/geoJson';
import { hazardMarker, objectMarker, zoneLayers, zoneOf } from '../drawing/objects';
import { useExpiryClock } from '../hooks/useExpiryClock';
import { useTypesById } from '../hooks/useTypesById';
import { MapMarkers } from './MapMarkers';
import { MapSource } from './MapSource';
import { ObjectShapes } from './ObjectShapes';

interface Props {
  id: string;
  objects: readonly Local<MapObject>[];
  /** The level of the markers. */
  level?: MapLevel;
  selectedId?: string | null;
  onPress?: (id: string) => void;
}

/** Draws each of some objects, unclustered: its marker, its shape, and a hazard's zone. */
export function DrawnObjects(props: Props): ReactElement {
  const { id, objects, level = 'hazards', selectedId, onPress } = props;
  const types = useTypesById();
  const now = useExpiryClock(objects);

  const zones = useMemo(() => {
    const hazards = objects.filter((object) => isLiveHazard(object, now));
    return collection(hazards.map((hazard) => feature(zoneOf(hazard), { id: hazard.id })));
  }, [objects, now]);

  const markers = useMemo(
    () =>
      objects.flatMap((object) =>
        anchorsOf(object.geometry).map((place) => ({
          ...(isLiveHazard(object, now)
            ? hazardMarker(object, place)
            : objectMarker(object, place, types.get(object.typeId))),
          isSelected: object.id === selectedId,
        })),
      ),
    [objects, types, now, selectedId],
  );

  return (
    <>
      <MapSource id={`${id}-zones`} level="zones" data={zones} layers={zoneLayers} />
      <ObjectShapes
        id={`${id}-shapes`}
        objects={objects}
        selectedId={selectedId}
        onPress={onPress}
      />
      <MapMarkers id={id} level={level} markers={markers} onPress={onPress} />
    </>
  );
}
