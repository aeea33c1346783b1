import type { StaffUser, User } from '@muster/domain/accounts/user';
import {
  connectorRecords,
  type Connector,
  type ConnectorChange,
  type ConnectorTest,
  type NewConnector,
} from '@muster/domain/connectors/connector';
import { limits } from '@muster/domain/limits';
import type { Preview } from '@muster/domain/sources/preview';
import type { Context } from '../../context';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { conflict, idTaken, notFound } from '../../refusals';
import { withdrawAlerts } from '../alerts/withdrawal';
import { recordAudit } from '../audit/record';
import { requireAdmin } from '../auth/permissions';
import { unpublish } from '../feed/publish';
import { requireOwnType } from '../objects/validation';
import { removeConnectorPositions } from '../positions/store';
import { previewSource } from '../sources/preview';
import { forgetScope, listPresentRecords } from '../sources/queries';
import type { Reader } from '../sources/reader';
import {
  deleteConnectorRow,
  findConnector,
  insertConnector,
  listConnectorsOf,
  lockConnector,
  type StoredConnector,
} from './queries';
import { readFeed } from './readFeed';
import { hideRecords } from './results/objects';
import { removeVideoSources } from './results/videos';
import { cancelPoll, schedulePoll } from './schedule';
import { applySettings, blankConnector, checkSettings } from './settings';
import { reviseConnector } from './sharing';
import { publishConnector, toConnector } from './views';

function requireOwn(user: User, connector: StoredConnector | undefined): StoredConnector {
  if (connector?.departmentId !== user.departmentId) throw notFound('connector');
  requireAdmin(user);
  return connector;
}

async function auditSharing(
  tx: Transaction,
  user: User,
  before: StoredConnector,
  after: StoredConnector,
): Promise<void> {
  const deed = { departmentId: user.departmentId, actorId: user.id, subject: after.name };
  const added = after.sharedWith.filter((id) => !before.sharedWith.includes(id));
  const removed = before.sharedWith.filter((id) => !after.sharedWith.includes(id));
  const goesPublic = after.visibility === 'public' && before.visibility !== 'public';
  if (goesPublic) await recordAudit(tx, { ...deed, action: 'made_public' });
  if (added.length > 0) await recordAudit(tx, { ...deed, action: 'shared', departmentIds: added });
  if (removed.length > 0) {
    await recordAudit(tx, { ...deed, action: 'unshared', departmentIds: removed });
  }
}

export async function getConnector(db: Queryable, user: User, id: string): Promise<Connector> {
  return toConnector(requireOwn(user, await findConnector(db, id)));
}

export async function createConnector(
  tx: Transaction,
  admin: StaffUser,
  input: NewConnector,
  secretKey: string,
): Promise<Connector> {
  const blank = blankConnector(admin, input);
  const connector = applySettings(blank, input, secretKey);
  await checkSettings(tx, connector);

  const limit = limits.connectorsPerDepartment;
  const existing = await listConnectorsOf(tx, admin.departmentId, { limit });
  const earlier = existing.find(({ id }) => id === connector.id);
  if (earlier) return toConnector(earlier);
  if (existing.length >= limit) {
    throw conflict('too_many_connectors', 'A department has at most 100 connectors.');
  }
  if (!(await insertConnector(tx, connector))) throw idTaken();

  await publishConnector(tx, connector);
  await auditSharing(tx, admin, blank, connector);
  await schedulePoll(tx, connector.id);
  return toConnector(connector);
}

export async function changeConnector(
  tx: Transaction,
  user: User,
  id: string,
  change: ConnectorChange,
  secretKey: string,
): Promise<Connector> {
  const before = requireOwn(user, await lockConnector(tx, id));
  const after = applySettings(before, change, secretKey);
  await checkSettings(tx, after);
  await reviseConnector(tx, before, after);
  await auditSharing(tx, user, before, after);
  await (after.paused ? cancelPoll(tx, id) : schedulePoll(tx, id));
  return toConnector(after);
}

export async function syncConnector(tx: Transaction, user: User, id: string): Promise<Connector> {
  const connector = requireOwn(user, await lockConnector(tx, id));
  if (connector.paused) throw conflict('connector_paused', 'Resume this connector to sync it.');
  await schedulePoll(tx, id);
  return toConnector(connector);
}

export async function deleteConnector(tx: Transaction, user: User, id: string): Promise<void> {
  const { name, departmentId } = requireOwn(user, await lockConnector(tx, id));
  await cancelPoll(tx, id);
  await hideRecords(tx, id, await listPresentRecords(tx, id));
  await forgetScope(tx, id);
  await removeConnectorPositions(tx, id);
  await removeVideoSources(tx, id);
  await withdrawAlerts(tx, 'connector', [id]);
  await deleteConnectorRow(tx, id);
  await unpublish(tx, connectorRecords, [id]);
  await recordAudit(tx, { departmentId, action: 'deleted', actorId: user.id, subject: name });
}

/** Reads the feed as a poll would, and saves nothing. */
export async function testConnector(
  context: Context,
  reader: Reader,
  admin: StaffUser,
  input: ConnectorTest,
): Promise<Preview> {
  const { db, settings } = context;
  const saved = input.id ? requireOwn(admin, await findConnector(db, input.id)) : undefined;
  const draft = applySettings(saved ?? blankConnector(admin, input), input, settings.SECRET_KEY);
  const { typeId } = draft;
  const type = typeId ? await requireOwnType(db, admin.departmentId, typeId) : undefined;
  return previewSource(db, () => readFeed(context, reader, { ...draft, cursor: null }, type), {
    repairs: true,
  });
}
