import { toLatLng } from '@muster/domain/geometry/distance';
import { areaM2, lengthM } from '@muster/domain/geometry/measure';
import type { Geometry } from '@muster/domain/geometry/schema';
import { formatCoordinates } from '@muster/domain/map/coordinates';
import type { MapObject } from '@muster/domain/objects/mapObject';
import type { ReactElement } from 'react';
import { FactRow } from '@/components/ui/FactRow';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useUnits } from '@/hooks/useUnits';
import { formatArea, formatDistance } from '@/utils/formatDistance';
import { formatMoment } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';

function ShapeFact({ geometry }: { geometry: Geometry }): ReactElement | null {
  const units = useUnits();
  switch (geometry.type) {
    case 'Point': {
      const value = formatCoordinates(toLatLng(geometry.coordinates));
      return <FactRow label={t('objects.fact.coordinates')} value={value} />;
    }
    case 'LineString':
    case 'MultiLineString':
      return (
        <FactRow
          label={t('objects.fact.length')}
          value={formatDistance(lengthM(geometry), units)}
        />
      );
    case 'Polygon':
    case 'MultiPolygon':
      return <FactRow label={t('objects.fact.area')} value={formatArea(areaM2(geometry), units)} />;
    case 'MultiPoint':
      return null;
  }
}

export function OriginFacts({ object }: { object: MapObject }): ReactElement {
  const { geometry, ownerDeptId, sharedWith = [], createdByName, createdAt } = object;
  const nameOf = useDepartmentName();
  return (
    <>
      <ShapeFact geometry={geometry} />
      <FactRow label={t('objects.fact.owner')} value={nameOf(ownerDeptId)} />
      {sharedWith.length > 0 && (
        <FactRow
          label={t('objects.field.sharedWith')}
          value={sharedWith.map(nameOf).sort().join(', ')}
        />
      )}
      <FactRow
        label={t('objects.fact.added')}
        value={joinParts(createdByName, formatMoment(createdAt))}
      />
    </>
  );
}
