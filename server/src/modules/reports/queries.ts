import type { ListQuery } from '@muster/domain/input/list';
import { limits } from '@muster/domain/limits';
import { type Report } from '@muster/domain/reports/report';
import { isOpenReport } from '@muster/domain/reports/steps';
import sql from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import { pageById } from '../../database/paging';
import type { Transaction } from '../../database/transaction';

/** The reporter is null once they have deleted their account. */
export type StoredReport = Report & { reporterId: string | null };

const columns = sql`
  id, reporter_id, type_id, owner_dept_id, title, notes, lat, lng, steps, created_at`;

export function findReport(db: Queryable, id: string): Promise<StoredReport | undefined> {
  return db.first(sql`select ${columns} from reports where id = ${id}`);
}

export function lockReports(tx: Transaction, ids: string[]): Promise<StoredReport[]> {
  return tx.all(sql`select ${columns} from reports where id = any(${ids}) order by id for update`);
}

export function listReportsOf(db: Queryable, userId: string, query: ListQuery): Promise<Report[]> {
  return db.all(sql`
    select ${columns} from reports where reporter_id = ${userId} and ${pageById(query)}`);
}

export function findLatestReportsOf(db: Queryable, userId: string): Promise<Report[]> {
  return db.all(sql`
    select ${columns} from reports where reporter_id = ${userId}
    order by created_at desc limit ${limits.reportsPerHour}`);
}

export async function saveReport(tx: Transaction, report: StoredReport): Promise<void> {
  const row = { ...report, closedAt: isOpenReport(report) ? null : tx.now };
  await tx.run(sql`
    insert into reports select * from json_populate_recordset(null::reports, ${toJsonRows([row])})
    on conflict (id) do update set
      owner_dept_id = excluded.owner_dept_id, steps = excluded.steps,
      closed_at = excluded.closed_at`);
}

export async function deleteReportsClosedBefore(tx: Transaction, cutoff: Date): Promise<string[]> {
  const rows = await tx.all<{ id: string }>(
    sql`delete from reports where closed_at < ${cutoff} returning id`,
  );
  return rows.map(({ id }) => id);
}
