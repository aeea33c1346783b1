import type { WholeIncident } from '@muster/domain/incidents/incident';
import { isUnderWay } from '@muster/domain/incidents/states';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { Screen } from '@/components/layouts/Screen';
import { UnderlinedTabs } from '@/components/layouts/UnderlinedTabs';
import { t } from '@/configs/translations';
import { useMayRun } from '../hooks/useIncidentRights';
import { INCIDENT_TABS, type IncidentTab } from '../tabs';
import { IncidentMenu } from './IncidentMenu';
import { IncidentSummary } from './IncidentSummary';
import { IncidentTiles } from './IncidentTiles';
import { OverviewTab } from './overview/OverviewTab';
import { ResolvedButtons } from './overview/ResolvedButtons';
import { WorkButtons } from './overview/WorkButtons';
import { PeopleButtons } from './people/PeopleButtons';
import { PeopleTab } from './people/PeopleTab';
import { TasksTab } from './TasksTab';
import { TimelineButtons } from './timeline/TimelineButtons';
import { TimelineTab } from './timeline/TimelineTab';

const TAB_BODIES = {
  overview: OverviewTab,
  tasks: TasksTab,
  people: PeopleTab,
  timeline: TimelineTab,
};

export function IncidentDetail({ incident }: { incident: WholeIncident }): ReactElement {
  // The tab lives in the route, so that a notification can turn to one while the screen is open.
  const asked = useLocalSearchParams<{ tab?: string }>().tab;
  const tab = INCIDENT_TABS.find((each) => each === asked) ?? 'overview';
  const navigation = useNavigation<NavigationProp<{ incident: { tab: IncidentTab } }>>();
  const setTab = (next: IncidentTab): void => navigation.setParams({ tab: next });
  const mayRun = useMayRun(incident);
  const TabBody = TAB_BODIES[tab];

  function footer(): ReactElement | null {
    if (tab === 'timeline') return <TimelineButtons incident={incident} />;
    if (tab === 'people' && mayRun) return <PeopleButtons incident={incident} />;
    if (isUnderWay(incident)) return <WorkButtons incident={incident} />;
    return mayRun ? <ResolvedButtons incident={incident} /> : null;
  }

  const header = (
    <>
      <Group inset gap="md">
        <IncidentSummary incident={incident} />
        <IncidentTiles incident={incident} onRollCalled={() => setTab('people')} />
      </Group>
      <UnderlinedTabs
        options={INCIDENT_TABS.map((value) => ({ value, label: t(`incidents.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <Screen
      body="fixed"
      title={t('incidents.numbered', { number: incident.number })}
      actions={incident.state !== 'closed' && <IncidentMenu incident={incident} />}
      footer={footer()}
    >
      <TabBody incident={incident} header={header} onOpenTab={setTab} />
    </Screen>
  );
}
