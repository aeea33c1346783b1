import {
  connectorRecords,
  type Connector,
  type ConnectorRecord,
} from '@muster/domain/connectors/connector';
import { isMovingKind } from '@muster/domain/connectors/kinds';
import { insidersOf } from '@muster/domain/objects/visibility';
import { audience, type Audience } from '@muster/domain/sync/audience';
import type { Transaction } from '../../database/transaction';
import { publish } from '../feed/publish';
import { faultMessage } from '../sources/wording';
import type { StoredConnector } from './queries';

export const FAILURES_FOR_ERROR = 3;

function statusOf({ paused, failures }: StoredConnector): Connector['status'] {
  if (paused) return 'paused';
  return failures >= FAILURES_FOR_ERROR ? 'error' : 'ok';
}

/** Names each field it keeps, so that nothing secret can slip through. */
export function toConnector(stored: StoredConnector): Connector {
  const { lastFault } = stored;
  return {
    id: stored.id,
    departmentId: stored.departmentId,
    name: stored.name,
    kind: stored.kind,
    format: stored.format,
    endpoint: stored.endpoint,
    pollSec: stored.pollSec,
    typeId: stored.typeId,
    visibility: stored.visibility,
    sharedWith: stored.sharedWith,
    fieldMap: stored.fieldMap,
    hazardMinutes: stored.hazardMinutes,
    keepHours: stored.keepHours,
    threshold: stored.threshold,
    status: statusOf(stored),
    lastSyncAt: stored.lastSyncAt,
    lastError: lastFault && { ...lastFault, message: faultMessage(lastFault) },
    failures: stored.failures,
    recordCount: stored.recordCount,
    refusedCount: stored.refusedCount,
    hasCredentials: stored.sealedSecrets !== null,
  };
}

export function dispatchersOf({ departmentId, sharedWith }: StoredConnector): Audience[] {
  return [departmentId, ...sharedWith].map(audience.dispatchers);
}

function insidersOfConnector(connector: StoredConnector): Audience[] {
  return insidersOf({ ...connector, ownerDeptId: connector.departmentId });
}

/** Who sees positions and video. Making these public reaches the city's staff, never residents. */
export function staffOf(connector: StoredConnector): Audience[] {
  const isPublic = connector.visibility === 'public';
  return [
    ...insidersOfConnector(connector),
    ...(isPublic ? [audience.organizationStaff(connector.orgId)] : []),
  ];
}

export function publishConnector(tx: Transaction, stored: StoredConnector): Promise<void> {
  const details = toConnector(stored);
  const { id, departmentId, name, kind, status, lastSyncAt } = details;
  const isStale = stored.paused || stored.failures > 0;
  const summary: ConnectorRecord = { id, departmentId, name, kind, status, lastSyncAt, isStale };
  const reachesEveryone = stored.visibility === 'public' && !isMovingKind(kind);
  const views = [
    { audiences: [audience.admins(departmentId)], record: { ...summary, details } },
    { audiences: reachesEveryone ? [audience.everyone] : staffOf(stored), record: summary },
  ];
  return publish(tx, connectorRecords, [{ id, views }]);
}
