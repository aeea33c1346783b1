import type { Incident } from '@muster/domain/incidents/incident';
import { audience } from '@muster/domain/sync/audience';
import type { Transaction } from '../../database/transaction';
import { raiseAlert, type NewAlert } from '../alerts/service';
import { addedText, broughtInText, inCommandText } from './wording';

export function alertAbout(
  tx: Transaction,
  { id, lat, lng }: Incident,
  alert: Pick<NewAlert, 'to' | 'text' | 'urgent' | 'link'>,
): Promise<void> {
  const link = `/incidents/${id}`;
  return raiseAlert(tx, {
    kind: 'incident',
    refId: id,
    refKind: 'incident',
    link,
    place: { lat, lng },
    ...alert,
  });
}

export function tellBroughtIn(
  tx: Transaction,
  incident: Incident,
  departmentId: string,
): Promise<void> {
  const to = [audience.dispatchers(departmentId)];
  return alertAbout(tx, incident, { to, text: broughtInText(incident) });
}

export function tellAdded(tx: Transaction, incident: Incident, userId: string): Promise<void> {
  return alertAbout(tx, incident, { to: [audience.user(userId)], text: addedText(incident) });
}

export function tellInCommand(tx: Transaction, incident: Incident, userId: string): Promise<void> {
  return alertAbout(tx, incident, { to: [audience.user(userId)], text: inCommandText(incident) });
}
