import { canDispatch, isStaff } from '@muster/domain/accounts/roles';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { myReportRecords, type ReportProgress } from '@muster/domain/reports/report';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { Screen } from '@/components/layouts/Screen';
import { FlagIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useIsFirstSync } from '@/hooks/useFreshness';
import { useMe } from '@/hooks/useMe';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { newestFirst } from '@/utils/newestFirst';
import { ReportRow } from '../components/ReportRow';
import { useOpenReports } from '../hooks/useOpenReports';

function MyReports(): ReactElement {
  const add = { label: t('reports.new'), onPress: () => router.push('/reports/new') };
  return (
    <Screen title={t('reports.mine')} body="fixed" add={add}>
      <List
        items={newestFirst(useRecords(myReportRecords))}
        isLoading={useIsFirstSync()}
        renderItem={(report) => (
          <ReportRow
            report={report}
            steps={report.steps}
            onPress={() => router.push(`/reports/${report.id}`)}
          />
        )}
        empty={{
          icon: FlagIcon,
          title: t('reports.noneOfMine'),
          message: t('reports.noneOfMineMessage'),
        }}
      />
    </Screen>
  );
}

function InboxRow({ id, steps }: ReportProgress): ReactElement | null {
  const object = useRecord(objectRecords, id);
  if (!object) return null;
  return <ReportRow report={object} steps={steps} onPress={() => router.push(`/objects/${id}`)} />;
}

function Inbox(): ReactElement {
  return (
    <Screen title={t('reports.inbox')} body="fixed">
      <List
        items={newestFirst(useOpenReports())}
        isLoading={useIsFirstSync()}
        renderItem={(report) => <InboxRow {...report} />}
        empty={{
          icon: FlagIcon,
          title: t('reports.noneOpen'),
          message: t('reports.noneOpenMessage'),
        }}
      />
    </Screen>
  );
}

export function ReportsScreen(): ReactElement {
  const me = useMe();
  if (!isStaff(me)) return <MyReports />;
  return canDispatch(me) ? <Inbox /> : <NotFoundScreen />;
}
