import type { WholeIncident } from '@muster/domain/incidents/incident';
import { rollCallRecords, type RollCall } from '@muster/domain/incidents/rollCall';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { taskRecords, type Task } from '@muster/domain/tasks/task';
import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { sortTasks } from '@/modules/tasks/sortTasks';
import type { Local } from '@/store/records';

export function useIncidentTasks(id: string): Local<Task>[] {
  const tasks = useRecords(taskRecords).filter((task) => task.incidentId === id);
  return sortTasks(tasks, 'due');
}

export function useRollCall(id: string): Local<RollCall> | undefined {
  return useRecords(rollCallRecords).find((rollCall) => rollCall.incidentId === id);
}

/** Renders anew only when a linked object changes, however many others do. */
export function useLinkedObjects({ objectIds }: WholeIncident): Local<MapObject>[] {
  const { records } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => records.subscribe(objectRecords, listener),
    [records],
  );
  const read = useShallow((ids: string[]) =>
    ids.flatMap((id) => records.get(objectRecords, id) ?? []),
  );
  return useSyncExternalStore(subscribe, () => read(objectIds));
}
