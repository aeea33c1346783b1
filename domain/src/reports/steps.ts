import { z } from 'zod';
import { idSchema, instantSchema } from '../input/fields';
import type { WholeObject } from '../objects/mapObject';

export const reportStepSchema = z.object({
  kind: z.enum([
    'received',
    'verified',
    'made_hazard',
    'cleared',
    'responding',
    'handed_over',
    'fixed',
    'hidden',
    'reopened',
  ]),
  /** The department that had the report after this step. */
  departmentId: idSchema,
  at: instantSchema,
});
export type ReportStep = z.infer<typeof reportStepSchema>;
export type StepKind = ReportStep['kind'];

export function latestStepOf({ steps }: { steps: ReportStep[] }): StepKind {
  return steps.at(-1)?.kind ?? 'received';
}

export function isOpenReport(report: { steps: ReportStep[] }): boolean {
  return !['fixed', 'hidden'].includes(latestStepOf(report));
}

/** The steps that a change to a report's object amounts to, wherever that change was made. */
export function stepsBetween(before: WholeObject, after: WholeObject): StepKind[] {
  const isPublic = after.visibility === 'public';
  const steps: (StepKind | false)[] = [
    before.ownerDeptId !== after.ownerDeptId && 'handed_over',
    before.unverified && !after.unverified && 'verified',
    isPublic && !before.isHazard && after.isHazard && 'made_hazard',
    isPublic && before.isHazard && !after.isHazard && 'cleared',
  ];
  return steps.filter((step) => step !== false);
}
