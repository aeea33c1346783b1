import { objectRecords } from '@muster/domain/objects/mapObject';
import type { ReactElement } from 'react';
import { useRecord } from '@/hooks/useRecords';
import { ObjectRow } from './ObjectRow';

export function ObjectSheet({ id }: { id: string }): ReactElement | null {
  const object = useRecord(objectRecords, id);
  return object ? <ObjectRow object={object} /> : null;
}
