import { canDispatch, type Viewer } from '../accounts/roles';
import type { MapObject } from '../objects/mapObject';
import { audience, type View } from '../sync/audience';
import type { Incident, WholeIncident } from './incident';

export type ObjectSharing = Pick<MapObject, 'id' | 'ownerDeptId' | 'visibility' | 'sharedWith'>;

export function isSeenBy(departmentId: string, object: Omit<ObjectSharing, 'id'>): boolean {
  const { visibility, ownerDeptId, sharedWith = [] } = object;
  return visibility === 'public' || [ownerDeptId, ...sharedWith].includes(departmentId);
}

/** Names each field it keeps, so that a field added later stays internal until it is listed. */
function outlineOf(incident: WholeIncident): Incident {
  const { id, orgId, number, title, severity, state, lat, lng, createdAt } = incident;
  return { id, orgId, number, title, severity, state, lat, lng, createdAt };
}

/** Each participating department gets only the links to objects that it can see. */
export function incidentViews(incident: WholeIncident, objects: ObjectSharing[]): View<Incident>[] {
  const insideViews = incident.departmentIds.map((departmentId) => {
    const objectIds = incident.objectIds.filter((id) =>
      objects.some((object) => object.id === id && isSeenBy(departmentId, object)),
    );
    return { audiences: [audience.department(departmentId)], record: { ...incident, objectIds } };
  });
  return [
    ...insideViews,
    { audiences: [audience.organizationStaff(incident.orgId)], record: outlineOf(incident) },
  ];
}

export function isWholeIncident(incident: Incident): incident is WholeIncident {
  return incident.departmentIds !== undefined;
}

export function takesPart(viewer: Viewer, { departmentIds = [] }: Incident): boolean {
  return departmentIds.some((id) => id === viewer.departmentId);
}

export function mayRunIncident(viewer: Viewer, incident: Incident): boolean {
  return canDispatch(viewer) && takesPart(viewer, incident);
}

export function mayCallRoll(viewer: Viewer, incident: Incident): boolean {
  return mayRunIncident(viewer, incident) || incident.commanderId === viewer.id;
}
