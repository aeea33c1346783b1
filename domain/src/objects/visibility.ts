import type { Viewer } from '../accounts/roles';
import { audience, audiencesOf, pickView, type Audience, type View } from '../sync/audience';
import type { MapObject, WholeObject } from './mapObject';
import { mayCurate } from './permissions';

export type Sharing = Pick<WholeObject, 'ownerDeptId' | 'visibility' | 'sharedWith'>;
export type SharingChoice = Omit<Sharing, 'ownerDeptId'>;

export function sharingProblem({ visibility, sharedWith }: SharingChoice): string | undefined {
  const namesNobody = visibility === 'shared' && sharedWith.length === 0;
  return namesNobody ? 'Choose at least one other department.' : undefined;
}

/** The owner and the departments it shares with: those who see the whole object. */
export function insidersOf({ ownerDeptId, sharedWith }: Sharing): Audience[] {
  return [ownerDeptId, ...sharedWith].map(audience.department);
}

/** Names each field it keeps, so that a field added later stays internal until it is listed. */
export function publicViewOf(object: WholeObject): MapObject {
  const { publicProps } = object;
  const props = Object.entries(object.props).filter(([key]) => publicProps?.includes(key) ?? true);
  return {
    id: object.id,
    typeId: object.typeId,
    ownerDeptId: object.ownerDeptId,
    title: object.title,
    notes: object.notes,
    geometry: object.geometry,
    props: Object.fromEntries(props),
    visibility: object.visibility,
    isHazard: object.isHazard,
    hazardRadiusM: object.hazardRadiusM,
    hazardExpiresAt: object.hazardExpiresAt,
    source: object.source,
    connectorId: object.connectorId,
    unverified: object.unverified,
    createdAt: object.createdAt,
    updatedAt: object.updatedAt,
    photos: object.photos,
  };
}

/** The visibility rule. */
export function viewsOf(object: WholeObject): View<MapObject>[] {
  const whole = { audiences: insidersOf(object), record: object };
  if (object.visibility !== 'public') return [whole];
  return [whole, { audiences: [audience.everyone], record: publicViewOf(object) }];
}

/** All who see any of it. A deleted object, given as null, has none. */
export function viewersOf(object: WholeObject | null): Audience[] {
  return object ? viewsOf(object).flatMap(({ audiences }) => audiences) : [];
}

export function objectAsSeenBy(viewer: Viewer, object: WholeObject): MapObject | null {
  return pickView(viewsOf(object), audiencesOf(viewer));
}

export function isWhole(object: MapObject): object is WholeObject {
  return object.sharedWith !== undefined;
}

export function mayChangeObject(viewer: Viewer, object: MapObject): boolean {
  return object.source === 'user' && mayCurate(viewer, object);
}
