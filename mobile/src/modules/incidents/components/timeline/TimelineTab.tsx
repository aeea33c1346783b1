import { timelineRecords, type TimelineEntry } from '@muster/domain/incidents/timeline';
import { useState, type ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { Banner } from '@/components/ui/Banner';
import { ClockCounterClockwiseIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useFetchedList, type FetchedList } from '@/hooks/useFetchedList';
import { useRecords } from '@/hooks/useRecords';
import type { TabProps } from '../../tabs';
import { TimelineRow } from './TimelineRow';

type ListProps = Partial<FetchedList<TimelineEntry>> & {
  items: TimelineEntry[];
  header: ReactElement;
};

function Entries(props: ListProps): ReactElement {
  return (
    <List
      {...props}
      empty={{ icon: ClockCounterClockwiseIcon, title: t('incidents.timeline.none') }}
      renderItem={(entry) => <TimelineRow entry={entry} />}
    />
  );
}

function FetchedTimeline({ incident, header }: TabProps): ReactElement {
  const entries = useFetchedList<TimelineEntry>(`/incidents/${incident.id}/timeline?order=newest`);
  return <Entries {...entries} header={header} />;
}

export function TimelineTab(props: TabProps): ReactElement {
  const { incident, header } = props;
  const [showsAll, setShowsAll] = useState(false);
  const entries = useRecords(timelineRecords)
    .filter(({ incidentId }) => incidentId === incident.id)
    .sort((a, b) => Date.parse(b.doneAt) - Date.parse(a.doneAt) || b.seq - a.seq);

  if (incident.archived) return <FetchedTimeline {...props} />;
  if (entries.some(({ kind }) => kind === 'opened'))
    return <Entries items={entries} header={header} />;

  const headerWithChoice = (
    <>
      {header}
      <Banner
        shape="strip"
        tone="muted"
        icon={ClockCounterClockwiseIcon}
        message={t(showsAll ? 'incidents.timeline.notLive' : 'incidents.timeline.latestOnly')}
        action={{
          label: t(showsAll ? 'incidents.timeline.showLatest' : 'incidents.timeline.showAll'),
          onPress: () => setShowsAll(!showsAll),
        }}
      />
    </>
  );
  return showsAll ? (
    <FetchedTimeline {...props} header={headerWithChoice} />
  ) : (
    <Entries items={entries} header={headerWithChoice} />
  );
}
