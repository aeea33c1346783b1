import { isStaff } from '@muster/domain/accounts/roles';
import type { User } from '@muster/domain/accounts/user';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import {
  buildReport,
  mayReportAgain,
  objectOfReport,
  type NewReport,
  type Report,
} from '@muster/domain/reports/report';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { forbidden, idTaken, invalid, notFound, tooManyCalls } from '../../refusals';
import { lockUser } from '../accounts/queries';
import { addObject } from '../objects/store';
import { findObjectType } from '../objectTypes/queries';
import { findDepartments } from '../organizations/queries';
import { findLatestReportsOf, findReport, saveReport } from './queries';
import { alertDispatchers, publishReport } from './store';

export async function getMyReport(db: Queryable, user: User, id: string): Promise<Report> {
  const report = await findReport(db, id);
  if (report?.reporterId !== user.id) throw notFound('report');
  return report;
}

async function requireReportable(tx: Transaction, user: User, typeId: string): Promise<ObjectType> {
  const type = await findObjectType(tx, typeId);
  if (type?.residentsMayReport && !type.archived) {
    const [owner] = await findDepartments(tx, [type.departmentId]);
    if (owner?.orgId === user.orgId) return type;
  }
  throw invalid({ typeId: 'Choose something that your city takes reports of.' });
}

export async function createReport(
  tx: Transaction,
  user: User,
  { id = randomUUID(), ...input }: NewReport,
): Promise<Report> {
  if (isStaff(user)) throw forbidden('Staff add objects rather than reports.');
  // Reports that are sent at once take turns, so each counts those before it.
  await lockUser(tx, user.id);
  const earlier = await findReport(tx, id);
  if (earlier?.reporterId === user.id) return earlier;

  const type = await requireReportable(tx, user, input.typeId);
  if (!mayReportAgain(await findLatestReportsOf(tx, user.id), tx.now.getTime())) {
    throw tooManyCalls('You can send 10 reports an hour. Try again later.');
  }

  const report = { ...buildReport({ id, ...input }, type, tx.now), reporterId: user.id };
  const object = objectOfReport(report, type, user.id);
  if (!(await addObject(tx, user, object))) throw idTaken();
  await saveReport(tx, report);
  await publishReport(tx, report);
  await alertDispatchers(tx, object);
  return report;
}
