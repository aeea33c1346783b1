import { DAY_MS } from '../time';
import type { DismissReason, Incident, IncidentState } from './incident';

export const CLOSE_AFTER_MS = DAY_MS;

export const CLOSED_IS_READ_ONLY = 'This incident is closed, so it can no longer be changed.';

export function isUnderWay({ state }: Pick<Incident, 'state'>): boolean {
  return state === 'open' || state === 'active';
}

/** Why a dispatcher cannot make this change of state, or null when they can. */
export function incidentMoveProblem(
  from: IncidentState,
  to: IncidentState,
  dismissReason?: DismissReason,
): string | null {
  if (from === 'closed') return CLOSED_IS_READ_ONLY;
  switch (to) {
    case 'open':
      return 'An incident is open only until its first task is assigned.';
    case 'active':
      if (from === 'open') return 'An incident becomes active when its first task is assigned.';
      return from === 'active' ? 'This incident is already active.' : null;
    case 'resolved':
      return from === 'active' ? null : 'Only an active incident can be resolved.';
    case 'closed':
      if (from === 'active') return 'Resolve this incident before closing it.';
      return from === 'open' && !dismissReason
        ? 'Give a reason to dismiss an open incident.'
        : null;
  }
}
