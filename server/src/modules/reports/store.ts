import { aboutObject } from '@muster/domain/alerts/subject';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import { viewersOf } from '@muster/domain/objects/visibility';
import {
  myReportRecords,
  reportProgressRecords,
  reportProgressSchema,
} from '@muster/domain/reports/report';
import type { StepKind } from '@muster/domain/reports/steps';
import { audience } from '@muster/domain/sync/audience';
import { DAY_MS } from '@muster/domain/time';
import type { Transaction } from '../../database/transaction';
import { raiseAlert } from '../alerts/service';
import { publishTo, unpublish } from '../feed/publish';
import { findObjects } from '../objects/queries';
import { deleteReportsClosedBefore, saveReport, type StoredReport } from './queries';
import { arrivalText, stepText } from './wording';

const CLOSED_REPORT_LIFE_MS = 90 * DAY_MS;

/** The reporter gets the report. Whoever sees its object gets only its progress. */
export async function publishReport(tx: Transaction, stored: StoredReport): Promise<void> {
  const { reporterId, ...report } = stored;
  if (reporterId) await publishTo(tx, myReportRecords, report, [audience.user(reporterId)]);

  const [object] = await findObjects(tx, [report.id]);
  if (!object) return unpublish(tx, reportProgressRecords, [report.id]);
  await publishTo(tx, reportProgressRecords, reportProgressSchema.parse(report), viewersOf(object));
}

/** Tells the reporter of the last one. The caller holds the report's lock. */
export async function addSteps(
  tx: Transaction,
  before: StoredReport,
  kinds: StepKind[],
): Promise<void> {
  const { id, title, reporterId, ownerDeptId: departmentId } = before;
  const added = kinds.map((kind) => ({ kind, departmentId, at: tx.now.toISOString() }));
  const after = { ...before, steps: [...before.steps, ...added] };
  await saveReport(tx, after);
  await publishReport(tx, after);

  const latest = kinds.at(-1);
  if (!latest || !reporterId) return;
  await raiseAlert(tx, {
    kind: 'notice',
    to: [audience.user(reporterId)],
    text: stepText(title, latest),
    link: `/reports/${id}`,
  });
}

export function alertDispatchers(tx: Transaction, object: WholeObject): Promise<void> {
  return raiseAlert(tx, {
    ...aboutObject(object),
    kind: 'notice',
    to: [audience.dispatchers(object.ownerDeptId)],
    text: arrivalText(object.title, object.notes),
  });
}

export async function pruneReports(tx: Transaction): Promise<void> {
  const cutoff = new Date(tx.now.getTime() - CLOSED_REPORT_LIFE_MS);
  const ids = await deleteReportsClosedBefore(tx, cutoff);
  await unpublish(tx, myReportRecords, ids);
  await unpublish(tx, reportProgressRecords, ids);
}
