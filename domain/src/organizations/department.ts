import { z } from 'zod';
import { idSchema, nameSchema } from '../input/fields';
import type { RecordKind } from '../sync/feed';

export const disciplineSchema = z.enum([
  'police',
  'fire',
  'ems',
  'public_works',
  'utilities',
  'other',
]);
export type Discipline = z.infer<typeof disciplineSchema>;

export const departmentSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: nameSchema,
  discipline: disciplineSchema,
});
export type Department = z.infer<typeof departmentSchema>;

export const departmentRecords: RecordKind<Department> = { name: 'department' };
