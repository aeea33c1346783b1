import type { HistoryEntry } from '@muster/domain/objects/history';
import type { ReactElement } from 'react';
import { ClockCounterClockwiseIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { HistoryRow } from '../components/HistoryRow';
import { ObjectListScreen } from '../components/ObjectListScreen';

export function HistoryScreen(): ReactElement {
  return (
    <ObjectListScreen<HistoryEntry>
      title={t('objects.history.title')}
      list="history"
      empty={{ icon: ClockCounterClockwiseIcon, title: t('objects.history.none') }}
      renderItem={(entry, object) => <HistoryRow object={object} entry={entry} />}
    />
  );
}
