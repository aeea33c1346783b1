import { aboutObject } from '@muster/domain/alerts/subject';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import { audience } from '@muster/domain/sync/audience';
import { warningRecords } from '@muster/domain/warnings/warning';
import type { Transaction } from '../../database/transaction';
import type { NewAlert } from '../alerts/service';
import { publish, unpublish } from '../feed/publish';
import { findTypesOf } from './hazardQueries';
import { deleteWarnings, upsertWarnings, type WarningRow } from './queries';
import { warningText } from './wording';

export interface Sounding {
  hazard: WholeObject;
  warning: WarningRow;
}

/** Saves warnings and sends each to its user's phones. */
export async function storeWarnings(tx: Transaction, warnings: WarningRow[]): Promise<void> {
  await unpublish(tx, warningRecords, await upsertWarnings(tx, warnings));
  const publications = warnings.map(({ userId, ...record }) => ({
    id: record.id,
    views: [{ audiences: [audience.user(userId)], record }],
  }));
  await publish(tx, warningRecords, publications);
}

export async function removeWarnings(tx: Transaction, warnings: WarningRow[]): Promise<void> {
  if (warnings.length === 0) return;
  const ids = warnings.map(({ id }) => id);
  await deleteWarnings(tx, warnings);
  await unpublish(tx, warningRecords, ids);
}

export async function alertsFor(tx: Transaction, soundings: Sounding[]): Promise<NewAlert[]> {
  const hazards = soundings.map(({ hazard }) => hazard);
  const types = await findTypesOf(tx, hazards);
  return soundings.map(({ hazard, warning }) => {
    const advice = hazard.notes || (types.get(hazard.typeId)?.hazardAdvice ?? '');
    return {
      ...aboutObject(hazard),
      id: warning.id,
      kind: 'proximity',
      to: [audience.user(warning.userId)],
      text: warningText(warning, hazard.title, advice),
      urgent: true,
      createdAt: warning.firedAt,
    };
  });
}
