import type { MapObject } from '@muster/domain/objects/mapObject';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import type { ReactElement } from 'react';
import { useRecord } from '@/hooks/useRecords';
import { TypeTile } from '@/modules/map/components/TypeIcon';

export function ObjectTile({ object }: { object: MapObject }): ReactElement {
  return <TypeTile type={useRecord(objectTypeRecords, object.typeId)} isHazard={object.isHazard} />;
}
