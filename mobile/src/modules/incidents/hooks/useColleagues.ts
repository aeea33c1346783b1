import { memberRecords } from '@muster/domain/accounts/user';
import type { Incident, Participant } from '@muster/domain/incidents/incident';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';

/** Who can be given work: on an incident its people and my organization, otherwise my department. */
export function useColleagues(): (incident: Incident | undefined) => Participant[] {
  const { departmentId } = useMe();
  const members = useRecords(memberRecords).filter(({ active }) => active);

  return (incident) => {
    if (!incident) return members.filter((member) => member.departmentId === departmentId);
    const memberIds = new Set(members.map(({ id }) => id));
    const outsiders = incident.participants?.filter(({ id }) => !memberIds.has(id)) ?? [];
    return [...members, ...outsiders];
  };
}
