import { objectRecords } from '@muster/domain/objects/mapObject';
import { useEffect } from 'react';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { Selection } from '../stores';
import { useSelect, useSelectedId, useSelection } from './useSelection';

/** The selection, once there is something to show. An object that goes away is deselected. */
export function useOpenSelection(): Selection | null {
  const { records } = useServices();
  const selection = useSelection();
  const select = useSelect();
  const objectId = useSelectedId('object');
  const object = useRecord(objectRecords, objectId);

  useEffect(() => {
    if (!objectId) return;
    return records.subscribe(objectRecords, (changedIds) => {
      if (changedIds.includes(objectId) && !records.get(objectRecords, objectId)) select(null);
    });
  }, [objectId, records, select]);

  return objectId && !object ? null : selection;
}
