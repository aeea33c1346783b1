import type { WholeIncident } from '@muster/domain/incidents/incident';
import type { ReactElement } from 'react';

export const INCIDENT_TABS = ['overview', 'tasks', 'people', 'timeline'] as const;
export type IncidentTab = (typeof INCIDENT_TABS)[number];

export interface TabProps {
  incident: WholeIncident;
  /** The incident's heading, which scrolls away with the tab's list. */
  header: ReactElement;
  onOpenTab: (tab: IncidentTab) => void;
}
