import type { User } from '@muster/domain/accounts/user';
import type { TimelineEntry } from '@muster/domain/incidents/timeline';
import type { Language } from '@muster/domain/language';
import { limits } from '@muster/domain/limits';
import type { Department } from '@muster/domain/organizations/department';
import Papa from 'papaparse';
import type { Transaction } from '../../database/transaction';
import { recordAudit } from '../audit/record';
import { findAsInsider } from '../incidents/access';
import { findDepartments } from '../organizations/queries';
import { listTimeline } from './service';
import { columnNames, eventNames, valueNames } from './wording';

// Without it, Excel takes UTF-8 for its own encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses a formula that runs over several lines.
const FORMULA_START = /^[=+\-@\t\r]/;

async function readWhole(
  tx: Transaction,
  user: User,
  incidentId: string,
): Promise<TimelineEntry[]> {
  const entries: TimelineEntry[] = [];
  let cursor: string | undefined;
  do {
    const query = { order: 'oldest', limit: limits.pageSize, cursor } as const;
    const { items, nextCursor } = await listTimeline(tx, user, incidentId, query);
    entries.push(...items);
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return entries;
}

function toCells(entry: TimelineEntry, departments: Department[], language: Language): unknown[] {
  const { doneAt, arrivedAt, actorName, actorDeptId, kind, subject, value } = entry;
  const department = departments.find(({ id }) => id === actorDeptId)?.name;
  const detail = value && (valueNames[kind]?.[value]?.[language] ?? value);
  return [doneAt, arrivedAt, actorName, department, eventNames[kind][language], subject, detail];
}

export async function exportTimeline(
  tx: Transaction,
  user: User,
  incidentId: string,
): Promise<{ name: string; csv: string }> {
  const { number, title } = await findAsInsider(tx, user, incidentId);
  const entries = await readWhole(tx, user, incidentId);
  const departmentIds = new Set(entries.flatMap((entry) => entry.actorDeptId ?? []));
  const departments = await findDepartments(tx, [...departmentIds]);
  await recordAudit(tx, {
    departmentId: user.departmentId,
    action: 'exported',
    actorId: user.id,
    subject: `${number} ${title}`,
  });

  const rows = entries.map((entry) => toCells(entry, departments, user.language));
  const csv = Papa.unparse([columnNames[user.language], ...rows], {
    escapeFormulae: FORMULA_START,
  });
  return { name: `incident-${number}.csv`, csv: BYTE_ORDER_MARK + csv };
}
