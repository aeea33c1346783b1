import type { User } from '@muster/domain/accounts/user';
import type { WholeIncident } from '@muster/domain/incidents/incident';
import type { RollCall } from '@muster/domain/incidents/rollCall';
import { audience } from '@muster/domain/sync/audience';
import type { Transaction } from '../../database/transaction';
import { alertAbout } from '../incidents/notices';
import { helpNeededText, rollCalledText } from './wording';

export function tellRollCalled(
  tx: Transaction,
  incident: WholeIncident,
  { asked }: RollCall,
): Promise<void> {
  const to = asked.map(({ id }) => audience.user(id));
  return alertAbout(tx, incident, { to, text: rollCalledText(incident), urgent: true });
}

export function tellHelpNeeded(
  tx: Transaction,
  incident: WholeIncident,
  caller: User,
): Promise<void> {
  const { id, commanderId, departmentIds } = incident;
  const commander = commanderId ? [audience.user(commanderId)] : [];
  return alertAbout(tx, incident, {
    to: [...commander, ...departmentIds.map(audience.dispatchers)],
    text: helpNeededText(incident, caller.displayName),
    link: `/incidents/${id}?tab=people`,
    urgent: true,
  });
}
