import type { LatLng } from '@muster/domain/geometry/schema';
import { incidentRecords, type Incident } from '@muster/domain/incidents/incident';
import { anchorsOf } from '@muster/domain/map/anchors';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import type { Task } from '@muster/domain/tasks/task';
import { useRecord } from '@/hooks/useRecords';

interface TaskLinks {
  incident: Incident | undefined;
  object: MapObject | undefined;
  /** Where the work is: at its object, or else at its incident. */
  place: LatLng | undefined;
}

export function useTaskLinks(task: Partial<Pick<Task, 'incidentId' | 'objectId'>>): TaskLinks {
  const incident = useRecord(incidentRecords, task.incidentId);
  const object = useRecord(objectRecords, task.objectId);
  return { incident, object, place: object ? anchorsOf(object.geometry)[0] : incident };
}
