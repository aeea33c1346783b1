import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import type { Report } from '@muster/domain/reports/report';
import { latestStepOf, type ReportStep } from '@muster/domain/reports/steps';
import type { ReactElement } from 'react';
import { CloudSlashIcon } from '@/components/ui/icons';
import { Pill, PillRow, type PillProps } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { TypeTile } from '@/modules/map/components/TypeIcon';
import type { Local } from '@/store/records';
import { formatAge } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { STEP_LOOKS } from '../stepLooks';

interface Props {
  report: Local<Pick<Report, 'typeId' | 'title' | 'notes' | 'createdAt'>>;
  steps?: ReportStep[];
  onPress: () => void;
}

function pillOf(steps: ReportStep[], isUnsent?: boolean): PillProps {
  if (isUnsent) return { icon: CloudSlashIcon, tone: 'pending', label: t('reports.unsent') };
  const latest = latestStepOf({ steps });
  return { ...STEP_LOOKS[latest], label: t(`reports.steps.${latest}`) };
}

export function ReportRow({ report, steps, onPress }: Props): ReactElement {
  const { typeId, title, notes, createdAt, pendingLocal } = report;
  const type = useRecord(objectTypeRecords, typeId);
  const now = useNow();
  return (
    <Row
      leading={<TypeTile type={type} />}
      title={title}
      detail={joinParts(formatAge(createdAt, now), notes)}
      detailLines={2}
      onPress={onPress}
    >
      {steps && (
        <PillRow>
          <Pill {...pillOf(steps, pendingLocal)} />
        </PillRow>
      )}
    </Row>
  );
}
