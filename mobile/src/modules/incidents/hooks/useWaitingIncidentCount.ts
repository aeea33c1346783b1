import { mayRunIncident } from '@muster/domain/incidents/access';
import { incidentRecords } from '@muster/domain/incidents/incident';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';

/** The incidents that wait for this dispatcher to assign a first task. */
export function useWaitingIncidentCount(): number {
  const me = useMe();
  const open = useRecords(incidentRecords).filter(({ state }) => state === 'open');
  return open.filter((incident) => mayRunIncident(me, incident)).length;
}
