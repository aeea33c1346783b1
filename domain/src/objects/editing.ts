import type { StaffUser } from '../accounts/user';
import type { Props } from '../objectTypes/fields';
import type { ObjectType } from '../objectTypes/objectType';
import { CLEARED } from '../warnings/hazard';
import type { Editable, NewObject, ObjectChange, WholeObject } from './mapObject';
import type { Sharing, SharingChoice } from './visibility';

// The phone shows an unsent write with these same functions, so it looks as it will once saved.

export function sharingAfter(before: Sharing, change: ObjectChange): SharingChoice {
  if (change.visibility === 'department') return { visibility: 'department', sharedWith: [] };

  const named = new Set(change.sharedWith ?? before.sharedWith);
  const sharedWith = [...named].filter((id) => id !== before.ownerDeptId);
  if (change.visibility) return { visibility: change.visibility, sharedWith };
  if (before.visibility === 'public') return { visibility: 'public', sharedWith };
  return { visibility: sharedWith.length > 0 ? 'shared' : 'department', sharedWith };
}

function propsAfter(before: Props, change: Props = {}): Props {
  return Object.fromEntries(
    Object.entries({ ...before, ...change }).filter(([, value]) => value !== null),
  );
}

export function applyChange(object: WholeObject, change: ObjectChange, now: Date): WholeObject {
  return {
    ...object,
    ...change,
    ...sharingAfter(object, change),
    // An expiry left behind would silence the hazard if it were raised again.
    ...(change.isHazard === false && CLEARED),
    props: propsAfter(object.props, change.props),
    // Staff who make a report a hazard vouch for it.
    unverified: object.unverified && !change.isHazard,
    updatedAt: now.toISOString(),
  };
}

/** Just the fields that a user sets. */
export function editableOf(object: Editable): Editable {
  return {
    typeId: object.typeId,
    title: object.title,
    notes: object.notes,
    geometry: object.geometry,
    props: object.props,
    visibility: object.visibility,
    sharedWith: object.sharedWith,
    isHazard: object.isHazard,
    hazardRadiusM: object.hazardRadiusM,
    hazardExpiresAt: object.hazardExpiresAt,
  };
}

interface Origin {
  id: string;
  type: ObjectType;
  author: Pick<StaffUser, 'id' | 'displayName'>;
  now: Date;
}

export function buildObject(input: NewObject, { id, type, author, now }: Origin): WholeObject {
  const defaults: WholeObject = {
    id,
    typeId: type.id,
    ownerDeptId: type.departmentId,
    title: input.title,
    notes: '',
    geometry: input.geometry,
    props: {},
    visibility: 'department',
    sharedWith: [],
    isHazard: type.category === 'hazard',
    hazardRadiusM: type.hazardRadiusM,
    hazardExpiresAt: null,
    source: 'user',
    connectorId: null,
    unverified: false,
    publicProps: null,
    createdBy: author.id,
    createdByName: author.displayName,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
  return applyChange(defaults, input, now);
}
