import type { StaffUser } from '@muster/domain/accounts/user';
import type {
  Import,
  ImportFile,
  ImportSummary,
  NewImport,
  RefusalQuery,
  RefusedRow,
} from '@muster/domain/imports/import';
import { toList, type List } from '@muster/domain/input/list';
import { limits } from '@muster/domain/limits';
import { sharingAfter } from '@muster/domain/objects/editing';
import type { Preview } from '@muster/domain/sources/preview';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { conflict, idTaken, notFound } from '../../refusals';
import { checkSharing, refuseArchived, requireOwnType } from '../objects/validation';
import { findHome } from '../sources/home';
import { previewSource } from '../sources/preview';
import type { Reader } from '../sources/reader';
import { faultMessage, refusalReason } from '../sources/wording';
import { requireFile } from './files';
import { findExtent, findImport, insertImport, listRefusalsOf } from './queries';
import { fileMapping, mapUploadedFile } from './reading';
import { scheduleImport } from './run';
import { startUndo } from './undo';

async function requireImport(db: Queryable, admin: StaffUser, id: string): Promise<ImportSummary> {
  const found = await findImport(db, admin.departmentId, id);
  if (!found) throw notFound('import');
  return found;
}

export async function listRefusals(
  db: Queryable,
  admin: StaffUser,
  id: string,
  query: RefusalQuery,
): Promise<List<RefusedRow>> {
  await requireImport(db, admin, id);
  const rows = await listRefusalsOf(db, id, query);
  const refused = rows.map((each) => ({
    ...each,
    id: String(each.row),
    reason: refusalReason(each),
  }));
  return toList(refused, query.limit);
}

export async function getImport(db: Queryable, admin: StaffUser, id: string): Promise<Import> {
  const summary = await requireImport(db, admin, id);
  if (summary.state === 'running') return { ...summary, refused: [], extent: null };
  const { items } = await listRefusals(db, admin, id, { cursor: 0, limit: limits.pageSize });
  const message = summary.fault ? faultMessage(summary.fault) : undefined;
  return { ...summary, refused: items, message, extent: await findExtent(db, id) };
}

export async function previewImport(
  db: Queryable,
  reader: Reader,
  admin: StaffUser,
  fileId: string,
  input: NewImport,
): Promise<Preview> {
  const file = await requireFile(db, admin, fileId);
  const type = await requireOwnType(db, admin.departmentId, input.typeId);
  const mapping = fileMapping(input, type, await findHome(db, admin.departmentId));
  return previewSource(db, () => mapUploadedFile(db, reader, file, mapping), { repairs: false });
}

export async function startImport(
  tx: Transaction,
  admin: StaffUser,
  file: ImportFile,
  { id = randomUUID(), typeId, mapping, ...chosen }: NewImport,
): Promise<Import> {
  const { departmentId } = admin;
  refuseArchived(await requireOwnType(tx, departmentId, typeId));
  const sharing = sharingAfter({ ...chosen, ownerDeptId: departmentId }, chosen);
  await checkSharing(tx, { ...sharing, ownerDeptId: departmentId });

  const isNew = await insertImport(tx, {
    ...sharing,
    id,
    departmentId,
    typeId,
    mapping,
    fileId: file.id,
    fileName: file.name,
    createdBy: admin.id,
    createdAt: tx.now.toISOString(),
  });
  if (isNew) await scheduleImport(tx, id);
  else if (!(await findImport(tx, departmentId, id))) throw idTaken();
  return getImport(tx, admin, id);
}

export async function undoImport(
  tx: Transaction,
  admin: StaffUser,
  id: string,
): Promise<ImportSummary> {
  const { state } = await requireImport(tx, admin, id);
  if (state === 'running') throw conflict('import_running', 'Wait until the import has finished.');
  await startUndo(tx, id, admin.id);
  return requireImport(tx, admin, id);
}
