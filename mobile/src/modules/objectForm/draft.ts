import { toPosition } from '@muster/domain/geometry/distance';
import type { LatLng } from '@muster/domain/geometry/schema';
import { geometryOf, type Sketch } from '@muster/domain/geometry/sketch';
import { editableOf } from '@muster/domain/objects/editing';
import { fieldChanges } from '@muster/domain/objects/history';
import type { Editable, WholeObject } from '@muster/domain/objects/mapObject';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import type { LocalFile } from '@/device/files/types';
import type { StoreDefinition } from '@/store/stores';

export const STEPS = ['type', 'place', 'details', 'photo'] as const;
export type Step = (typeof STEPS)[number];

/** All that the form holds. It is plain JSON, so it can be saved half done. */
export interface Draft extends Omit<Editable, 'geometry'> {
  id: string;
  /** The version that an edit started from. Null for a new object. */
  original: WholeObject | null;
  step: Step;
  /** Null until something is drawn. An edit keeps its original's shape until then. */
  sketch: Sketch | null;
  newPhotos: LocalFile[];
  /** Until the author chooses, sharing follows whether the object is a hazard. */
  isSharingChosen: boolean;
}

/** By the route of the form that each belongs to. */
export const draftsStore: StoreDefinition<Record<string, Draft | undefined>> = {
  name: 'objectDrafts',
  keep: 'user',
  initial: {},
};

export function routeOf({ original }: Draft): string {
  return original ? `/objects/${original.id}/edit` : '/objects/new';
}

export function pointSketch(place: LatLng | null | undefined): Sketch | null {
  return place ? { kind: 'point', corners: [toPosition(place)] } : null;
}

export function newDraft(id: string, place: LatLng | undefined): Draft {
  return {
    id,
    original: null,
    step: 'type',
    sketch: pointSketch(place),
    newPhotos: [],
    isSharingChosen: false,
    typeId: '',
    title: '',
    notes: '',
    props: {},
    visibility: 'department',
    sharedWith: [],
    isHazard: false,
    hazardRadiusM: 0,
    hazardExpiresAt: null,
  };
}

export function draftOf(original: WholeObject): Draft {
  const { geometry: _keptInOriginal, ...values } = editableOf(original);
  return {
    ...values,
    id: original.id,
    original,
    step: 'details',
    sketch: null,
    newPhotos: [],
    isSharingChosen: true,
  };
}

/** `colleagueIds` are the organization's other departments, with which a new hazard is shared. */
export function withHazard(draft: Draft, isHazard: boolean, colleagueIds: string[]): Draft {
  if (draft.isSharingChosen) return { ...draft, isHazard };
  const sharedWith = isHazard ? colleagueIds : [];
  return {
    ...draft,
    isHazard,
    sharedWith,
    visibility: sharedWith.length > 0 ? 'shared' : 'department',
  };
}

/** A new object takes its title, zone and sharing from its type. What the author typed stays. */
export function withTypeDefaults(
  draft: Draft,
  { former, chosen }: { former: ObjectType | undefined; chosen: ObjectType },
  colleagueIds: string[],
): Draft {
  const isTitleTyped = draft.title !== '' && draft.title !== former?.name;
  const props = Object.entries(draft.props).filter(([key]) => key in chosen.fields.properties);
  return {
    ...withHazard(draft, chosen.category === 'hazard', colleagueIds),
    title: isTitleTyped ? draft.title : chosen.name,
    props: Object.fromEntries(props),
    hazardRadiusM: chosen.hazardRadiusM,
  };
}

/** What the draft would save. Null while its shape is unfinished. */
export function valuesOf(draft: Draft): Editable | null {
  const geometry = draft.sketch ? geometryOf(draft.sketch) : draft.original?.geometry;
  if (!geometry) return null;
  return editableOf({ ...draft, geometry, title: draft.title.trim(), notes: draft.notes.trim() });
}

export function holdsWork(draft: Draft): boolean {
  if (!draft.original) return draft.typeId !== '';
  const values = valuesOf(draft);
  return !values || draft.newPhotos.length > 0 || fieldChanges(draft.original, values).length > 0;
}
