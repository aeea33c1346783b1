import { incidentRecords } from '@muster/domain/incidents/incident';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';

export function useAwakeDuringIncidents(): void {
  const { id } = useMe();
  const isAtWork = useRecords(incidentRecords).some(
    ({ state, participantIds }) => state === 'active' && participantIds?.includes(id),
  );
  useKeepAwake('incident', isAtWork);
}
