import { isOpenReport, stepsBetween, type StepKind } from '@muster/domain/reports/steps';
import type { Transaction } from '../../database/transaction';
import type { IncidentRevision } from '../incidents/store';
import type { ObjectsChanged, Revision } from '../objects/store';
import { lockReports, type StoredReport } from './queries';
import { addSteps } from './store';

function stepsOf(report: StoredReport, { before, after }: Revision): StepKind[] {
  if (!before) return ['reopened'];
  const steps: StepKind[] = after ? stepsBetween(before, after) : ['hidden'];
  // A fixed report that turns dangerous again is open again.
  return isOpenReport(report) || steps.includes('made_hazard') ? steps : [];
}

export async function followObjects(
  tx: Transaction,
  { revisions, linkableIds }: ObjectsChanged,
): Promise<void> {
  if (linkableIds.length === 0) return;
  for (const report of await lockReports(tx, linkableIds)) {
    const revision = revisions.find(({ before, after }) => (after ?? before)?.id === report.id);
    if (!revision) continue;
    const { ownerDeptId } = revision.after ?? report;
    await addSteps(tx, { ...report, ownerDeptId }, stepsOf(report, revision));
  }
}

/** Says only that the owner is at work on the report. Residents learn nothing of the incident. */
export async function followIncident(
  tx: Transaction,
  { before, after }: IncidentRevision,
): Promise<void> {
  const linkedIds = after.objectIds.filter((id) => !before?.objectIds.includes(id));
  if (linkedIds.length === 0) return;
  for (const report of await lockReports(tx, linkedIds)) {
    const isOwnersWork = after.leadDeptId === report.ownerDeptId;
    if (isOwnersWork && isOpenReport(report)) await addSteps(tx, report, ['responding']);
  }
}
