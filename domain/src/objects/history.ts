import { z } from 'zod';
import type { Geometry } from '../geometry/schema';
import { idSchema, instantSchema } from '../input/fields';
import type { Props } from '../objectTypes/fields';
import type { RecordKind } from '../sync/feed';
import { editableSchema, type Editable, type ObjectChange } from './mapObject';

const valueSchema = z.union([z.string(), z.number(), z.boolean(), z.array(idSchema), z.null()]);
export type FieldValue = z.infer<typeof valueSchema>;

/** A shape can be large, so its change carries no values. */
const fieldChangeSchema = z.object({
  field: editableSchema.keyof(),
  /** Which of the type's own fields, when `field` is `props`. */
  key: z.string().optional(),
  from: valueSchema,
  to: valueSchema,
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

export const historyEntrySchema = z.object({
  id: idSchema,
  action: z.enum([
    'added',
    'edited',
    'deleted',
    'restored',
    'photoAdded',
    'photoRemoved',
    'documentAdded',
    'documentRemoved',
    'noteRemoved',
  ]),
  changes: z.array(fieldChangeSchema),
  /** Null when the server itself made the change. */
  actorName: z.string().nullable(),
  madeAt: instantSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** Tells an editor that someone who had not seen their edit replaced it. `from` is what they lost. */
export interface EditNotice {
  id: string;
  objectId: string;
  editorName: string;
  changes: FieldChange[];
  /** Their shape, if that is among the changes. */
  lostGeometry?: Geometry;
  createdAt: string;
}

export const editNoticeRecords: RecordKind<EditNotice> = { name: 'editNotice' };

function isSame(a: unknown, b: unknown): boolean {
  // The only list is `sharedWith`, whose order means nothing.
  if (Array.isArray(a) && Array.isArray(b)) {
    return a.length === b.length && a.every((item) => b.includes(item));
  }
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

function changedProps(before: Props, after: Props): Props {
  const removed = Object.fromEntries(Object.keys(before).map((key) => [key, null]));
  return Object.fromEntries(
    Object.entries({ ...removed, ...after }).filter(
      ([key, value]) => value !== (before[key] ?? null),
    ),
  );
}

export function fieldChanges(before: Editable, after: Editable): FieldChange[] {
  return fieldChangeSchema.shape.field.options.flatMap((field): FieldChange[] => {
    if (field === 'props') {
      const changed = Object.entries(changedProps(before.props, after.props));
      return changed.map(([key, to]) => ({ field, key, from: before.props[key] ?? null, to }));
    }
    if (isSame(before[field], after[field])) return [];
    if (field === 'geometry') return [{ field, from: null, to: null }];
    return [{ field, from: before[field], to: after[field] }];
  });
}

/** The edit that names only what differs, so that it leaves others' edits to other fields alone. */
export function changeBetween(before: Editable, after: Editable): ObjectChange {
  const fields = fieldChanges(before, after).map(({ field }) => field);
  const change: ObjectChange = Object.fromEntries(fields.map((field) => [field, after[field]]));
  if (change.props) change.props = changedProps(before.props, after.props);
  // Who sees an object is one decision: half of it, merged with another's, is what nobody chose.
  if (change.visibility || change.sharedWith) {
    change.visibility = after.visibility;
    change.sharedWith = after.sharedWith;
  }
  return change;
}
