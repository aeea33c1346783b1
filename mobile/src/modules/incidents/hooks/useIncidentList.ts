import {
  incidentRecords,
  incidentStateSchema,
  type Incident,
} from '@muster/domain/incidents/incident';
import { taskRecords, type Task } from '@muster/domain/tasks/task';
import { DAY_MS, HOUR_MS } from '@muster/domain/time';
import { useMemo } from 'react';
import { passesFilter, type Filters } from '@/components/layouts/SortAndFilter';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { matchesSearch } from '@/utils/matchesSearch';

export interface ListedIncident extends Incident {
  leadName: string;
  unassignedCount: number;
}

type Comparison = (a: ListedIncident, b: ListedIncident) => number;

const STATES = incidentStateSchema.options;
const stageOf = ({ state }: Incident): number => STATES.indexOf(state);
/** Open and active incidents count alike, ahead of those that are over. */
const endedRankOf = (incident: Incident): number =>
  Math.max(stageOf(incident), STATES.indexOf('active'));

const comparisons = {
  severity: (a, b) => endedRankOf(a) - endedRankOf(b) || a.severity - b.severity,
  newest: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  oldest: (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  state: (a, b) => stageOf(a) - stageOf(b),
  department: (a, b) =>
    Number(!a.leadName) - Number(!b.leadName) || a.leadName.localeCompare(b.leadName),
  unassigned: (a, b) => b.unassignedCount - a.unassignedCount,
} satisfies Record<string, Comparison>;

export type IncidentSort = keyof typeof comparisons;
export const INCIDENT_SORTS = Object.keys(comparisons) as IncidentSort[];

export const AGES = ['hour', 'day', 'older'] as const;
export type IncidentFilterKey = 'severity' | 'age' | 'state' | 'department' | 'tasks';

export interface Listing {
  search: string;
  sort: IncidentSort;
  filters: Filters<IncidentFilterKey>;
}

function ageOf({ createdAt }: Incident, now: number): (typeof AGES)[number] {
  const ms = now - Date.parse(createdAt);
  if (ms < HOUR_MS) return 'hour';
  return ms < DAY_MS ? 'day' : 'older';
}

function isListed(incident: ListedIncident, { search, filters }: Listing, now: number): boolean {
  const showsClosed = search !== '' || filters.state?.includes('closed');
  if (incident.state === 'closed' && !showsClosed) return false;
  return (
    matchesSearch(search, incident.title, incident.number) &&
    passesFilter(filters.severity, String(incident.severity)) &&
    passesFilter(filters.age, ageOf(incident, now)) &&
    passesFilter(filters.state, incident.state) &&
    passesFilter(filters.department, ...(incident.departmentIds ?? [])) &&
    passesFilter(filters.tasks, incident.unassignedCount > 0 ? 'unassigned' : 'assigned')
  );
}

function countUnassigned(tasks: readonly Task[]): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { incidentId, state } of tasks) {
    if (state === 'new') counts.set(incidentId, (counts.get(incidentId) ?? 0) + 1);
  }
  return counts;
}

export function useIncidentList(listing: Listing): ListedIncident[] {
  const incidents = useRecords(incidentRecords);
  const tasks = useRecords(taskRecords);
  const nameOf = useDepartmentName();
  const now = useNow();

  return useMemo(() => {
    const counts = countUnassigned(tasks);
    return incidents
      .map((incident) => ({
        ...incident,
        leadName: nameOf(incident.leadDeptId),
        unassignedCount: counts.get(incident.id) ?? 0,
      }))
      .filter((incident) => isListed(incident, listing, now))
      .sort((a, b) => comparisons[listing.sort](a, b) || comparisons.newest(a, b));
  }, [incidents, tasks, nameOf, listing, now]);
}
