import type { MapObject } from '@muster/domain/objects/mapObject';
import type { Feature } from 'geojson';
import { useCallback, useMemo, type ReactElement } from 'react';
import { areaM2 } from '@muster/domain/geometry/measure';
import { collection } from '../drawing/geoJson';
import { shapeFeature, shapeLayers } from '../drawing/objects';
import { useTypesById } from '../hooks/useTypesById';
import { MapSource } from './MapSource';

interface Props {
  id: string;
  objects: readonly MapObject[];
  selectedId?: string | null;
  onPress?: (id: string) => void;
}

/** The lines and areas among some objects. */
export function ObjectShapes({ id, objects, selectedId, onPress }: Props): ReactElement {
  const types = useTypesById();
  const data = useMemo(
    () =>
      collection(
        objects
          .filter(({ geometry }) => !geometry.type.endsWith('Point'))
          .map((each) => shapeFeature(each, types.get(each.typeId), each.id === selectedId)),
      ),
    [objects, types, selectedId],
  );

  // A large area can be tapped elsewhere, but what lies inside it cannot.
  const pressSmallest = useCallback(
    (features: Feature[]) => {
      const touchedIds = new Set(features.map(({ properties }) => properties?.id));
      const [smallest] = objects
        .filter((object) => touchedIds.has(object.id))
        .sort((a, b) => areaM2(a.geometry) - areaM2(b.geometry));
      if (smallest) onPress?.(smallest.id);
    },
    [objects, onPress],
  );

  return (
    <MapSource
      id={id}
      level="shapes"
      data={data}
      layers={shapeLayers}
      onPress={onPress && pressSmallest}
    />
  );
}
