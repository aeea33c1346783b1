import type { MapObject } from '@muster/domain/objects/mapObject';
import { mayChangeObject } from '@muster/domain/objects/visibility';
import { reportProgressRecords } from '@muster/domain/reports/report';
import { isOpenReport } from '@muster/domain/reports/steps';
import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useRecord } from '@/hooks/useRecords';
import { DecisionTiles } from './DecisionTiles';
import { ReportSteps } from './ReportSteps';

/** Shows only for an object that a resident reported. */
export function ReportSection({ object }: { object: MapObject }): ReactElement | null {
  const me = useMe();
  const progress = useRecord(reportProgressRecords, object.id);
  if (!progress) return null;

  return (
    <Group gap="md">
      <Group>
        <SectionTitle title={t('reports.ofResident')} />
        {mayChangeObject(me, object) && isOpenReport(progress) && <DecisionTiles object={object} />}
      </Group>
      <ReportSteps steps={progress.steps} />
    </Group>
  );
}
