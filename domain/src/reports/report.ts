import { z } from 'zod';
import { toPosition } from '../geometry/distance';
import { latLngSchema } from '../geometry/schema';
import { idSchema, instantSchema, notesSchema } from '../input/fields';
import { limits } from '../limits';
import { buildObject } from '../objects/editing';
import type { WholeObject } from '../objects/mapObject';
import type { ObjectType } from '../objectTypes/objectType';
import type { RecordKind } from '../sync/feed';
import { HOUR_MS } from '../time';
import { reportStepSchema } from './steps';

export const newReportSchema = latLngSchema.extend({
  id: idSchema.optional(),
  typeId: idSchema,
  notes: notesSchema.default(''),
});
export type NewReport = z.infer<typeof newReportSchema>;

/** How far a report has come. It shares its id with its object, and names nobody. */
export const reportProgressSchema = z.object({
  id: idSchema,
  ownerDeptId: idSchema,
  steps: z.array(reportStepSchema),
  createdAt: instantSchema,
});
export type ReportProgress = z.infer<typeof reportProgressSchema>;

/** A report as its reporter keeps it, whatever becomes of its object. */
export const reportSchema = newReportSchema
  .extend(reportProgressSchema.shape)
  .extend({ title: z.string(), notes: z.string() });
export type Report = z.infer<typeof reportSchema>;

export const decisionSchema = z.discriminatedUnion(
  'action',
  [
    z.object({ action: z.enum(['verify', 'make_hazard', 'mark_fixed', 'hide']) }),
    z.object({ action: z.literal('hand_over'), departmentId: idSchema }),
  ],
  'Choose verify, make_hazard, hand_over, mark_fixed or hide.',
);
export type Decision = z.infer<typeof decisionSchema>;

export const reportProgressRecords: RecordKind<ReportProgress> = { name: 'reportProgress' };
export const myReportRecords: RecordKind<Report> = { name: 'myReport' };

export function mayReportAgain(earlier: readonly { createdAt: string }[], now: number): boolean {
  const recent = earlier.filter(({ createdAt }) => now - Date.parse(createdAt) < HOUR_MS);
  return recent.length < limits.reportsPerHour;
}

export function buildReport(input: Required<NewReport>, type: ObjectType, now: Date): Report {
  const { name: title, departmentId } = type;
  const at = now.toISOString();
  const steps = [{ kind: 'received' as const, departmentId, at }];
  return { ...input, title, ownerDeptId: departmentId, steps, createdAt: at };
}

/** What a new report puts on the map: public, unverified, and no hazard whatever its type. */
export function objectOfReport(report: Report, type: ObjectType, reporterId: string): WholeObject {
  const { id, title, notes, createdAt } = report;
  const geometry = { type: 'Point' as const, coordinates: toPosition(report) };
  const object = buildObject(
    { typeId: type.id, title, notes, geometry, visibility: 'public', isHazard: false },
    { id, type, author: { id: reporterId, displayName: '' }, now: new Date(createdAt) },
  );
  return { ...object, unverified: true, createdByName: null };
}
