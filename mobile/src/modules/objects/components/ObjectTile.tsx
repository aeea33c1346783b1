import type { MapObject } from '@muster/domain/objects/mapObject';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { glyphFor } from '@/components/ui/typeGlyphs';
import { useRecord } from '@/hooks/useRecords';

export function ObjectTile({ object }: { object: MapObject }): ReactElement {
  const type = useRecord(objectTypeRecords, object.typeId);
  return <IconTile icon={glyphFor(type?.iconKey ?? '')} />;
}
