import { canDispatch, type Viewer } from '../accounts/roles';
import type { FieldNote } from './fieldNote';
import type { MapObject } from './mapObject';

/** The owner's dispatchers and admins answer for all that is on an object, a feed's included. */
export function mayCurate(viewer: Viewer, object: MapObject): boolean {
  return viewer.departmentId === object.ownerDeptId && canDispatch(viewer);
}

/** The author may too, since their photos are sent after the object itself. */
export function mayAttach(viewer: Viewer, object: MapObject): boolean {
  const isAuthor = object.createdBy === viewer.id;
  const speaksForIt = viewer.departmentId === object.ownerDeptId || object.unverified;
  return mayCurate(viewer, object) || (isAuthor && speaksForIt);
}

export function mayRemoveNote(viewer: Viewer, object: MapObject, note: FieldNote): boolean {
  return note.authorId === viewer.id || mayCurate(viewer, object);
}
