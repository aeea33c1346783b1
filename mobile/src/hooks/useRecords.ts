import type { RecordKind, SyncedRecord } from '@muster/domain/sync/feed';
import { useCallback, useSyncExternalStore } from 'react';
import type { Local } from '@/store/records';
import { useServices } from './useServices';

function useSubscription(kind: RecordKind<SyncedRecord>): (listener: () => void) => () => void {
  const { records } = useServices();
  return useCallback((listener) => records.subscribe(kind, listener), [records, kind]);
}

/** Every record of a kind, in no order. Copy the array before sorting it. */
export function useRecords<Shape extends SyncedRecord>(
  kind: RecordKind<Shape>,
): readonly Local<Shape>[] {
  const { records } = useServices();
  return useSyncExternalStore(useSubscription(kind), () => records.all(kind));
}

export function useRecord<Shape extends SyncedRecord>(
  kind: RecordKind<Shape>,
  id: string | null | undefined,
): Local<Shape> | undefined {
  const { records } = useServices();
  return useSyncExternalStore(useSubscription(kind), () =>
    id ? records.get(kind, id) : undefined,
  );
}
