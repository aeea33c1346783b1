import { objectRecords } from '@muster/domain/objects/mapObject';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { myReportRecords, type Report } from '@muster/domain/reports/report';
import { useMemo, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { RecordLoader } from '@/components/layouts/RecordLoader';
import { Screen } from '@/components/layouts/Screen';
import { Banner } from '@/components/ui/Banner';
import { CloudSlashIcon } from '@/components/ui/icons';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useRecord } from '@/hooks/useRecords';
import { ObjectPhotos } from '@/modules/attachments/components/ObjectPhotos';
import { MapMarkers } from '@/modules/map/components/MapMarkers';
import { MapPicture } from '@/modules/map/components/MapPicture';
import { pointAt } from '@/modules/map/drawing/geoJson';
import { markerLookOf } from '@/modules/map/drawing/marker';
import type { Local } from '@/store/records';
import { EmergencyCall } from '../components/EmergencyCall';
import { ReportSteps } from '../components/ReportSteps';

function MyReport({ report }: { report: Local<Report> }): ReactElement {
  const { id, typeId, title, notes, lat, lng, steps, pendingLocal } = report;
  const object = useRecord(objectRecords, id);
  const type = useRecord(objectTypeRecords, typeId);
  const markers = useMemo(
    () => [{ id, lat, lng, title, ...markerLookOf(type) }],
    [id, lat, lng, title, type],
  );

  return (
    <Screen title={title}>
      {pendingLocal && (
        <Group>
          <Banner
            shape="card"
            tone="pending"
            icon={CloudSlashIcon}
            message={t('reports.unsentMessage')}
          />
          <EmergencyCall shape="card" />
        </Group>
      )}
      <MapPicture fit={pointAt(report)}>
        <MapMarkers id="report" level="objects" markers={markers} />
      </MapPicture>
      {notes !== '' && <Text selectable>{notes}</Text>}
      {object && <ObjectPhotos object={object} />}
      {!pendingLocal && (
        <Group gap="md">
          <SectionTitle title={t('reports.progress')} />
          <ReportSteps steps={steps} />
        </Group>
      )}
    </Screen>
  );
}

export function MyReportScreen(): ReactElement {
  return (
    <RecordLoader kind={myReportRecords} path="/reports" title={t('reports.mine')}>
      {(report) => <MyReport report={report} />}
    </RecordLoader>
  );
}
