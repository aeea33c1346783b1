import type { StaffUser } from '@muster/domain/accounts/user';
import type { ConnectorChange, ConnectorTest } from '@muster/domain/connectors/connector';
import { defaultsByKind, isMovingKind } from '@muster/domain/connectors/kinds';
import { sharingAfter } from '@muster/domain/objects/editing';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction';
import { invalid } from '../../refusals';
import { checkSharing, requireOwnType } from '../objects/validation';
import type { StoredConnector } from './queries';
import { seal, splitEndpoint } from './secrets';

export function blankConnector(admin: StaffUser, input: ConnectorTest): StoredConnector {
  const { id = randomUUID(), kind, endpoint } = input;
  return {
    ...defaultsByKind(kind),
    id,
    kind,
    endpoint,
    name: '',
    departmentId: admin.departmentId,
    orgId: admin.orgId,
    typeId: null,
    visibility: 'department',
    sharedWith: [],
    fieldMap: {},
    threshold: null,
    sealedSecrets: null,
    revision: 0,
    paused: false,
    failures: 0,
    lastFault: null,
    lastSyncAt: null,
    recordCount: 0,
    refusedCount: 0,
    cursor: null,
  };
}

/** Saved credentials never follow the address to another server. */
function accessAfter(
  before: StoredConnector,
  change: ConnectorChange,
  secretKey: string,
): Pick<StoredConnector, 'endpoint' | 'sealedSecrets'> {
  const { endpoint, query, credentials } = splitEndpoint(change.endpoint ?? before.endpoint);
  const given = seal({ query, credentials: change.credentials ?? credentials }, secretKey);
  const keepsSaved =
    change.credentials !== null && new URL(endpoint).origin === new URL(before.endpoint).origin;
  return { endpoint, sealedSecrets: given ?? (keepsSaved ? before.sealedSecrets : null) };
}

export function applySettings(
  before: StoredConnector,
  change: ConnectorChange,
  secretKey: string,
): StoredConnector {
  const { credentials, ...settings } = change;
  const after = {
    ...before,
    ...settings,
    ...sharingAfter(
      { ...before, ownerDeptId: before.departmentId },
      {
        visibility: change.visibility,
        sharedWith: change.sharedWith,
      },
    ),
    ...accessAfter(before, { credentials, endpoint: change.endpoint }, secretKey),
  };
  return isMovingKind(after.kind) ? { ...after, typeId: null } : after;
}

export async function checkSettings(tx: Transaction, connector: StoredConnector): Promise<void> {
  const { kind, typeId, departmentId } = connector;
  if (typeId) await requireOwnType(tx, departmentId, typeId);
  else if (!isMovingKind(kind)) throw invalid({ typeId: 'Choose one of your department’s types.' });
  await checkSharing(tx, { ...connector, ownerDeptId: departmentId });
}
