import { mayRunIncident } from '@muster/domain/incidents/access';
import type { Incident, WholeIncident } from '@muster/domain/incidents/incident';
import { useMe } from '@/hooks/useMe';

export function useMayRun(incident: Incident): boolean {
  return mayRunIncident(useMe(), incident) && incident.state !== 'closed';
}

/** Someone who was taken off an incident must be added again by a dispatcher. */
export function useMayJoin({ participantIds, removedIds }: WholeIncident): boolean {
  const { id } = useMe();
  return !participantIds.includes(id) && !removedIds.includes(id);
}
