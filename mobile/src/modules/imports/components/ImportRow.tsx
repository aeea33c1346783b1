import type { ImportSummary } from '@muster/domain/imports/import';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import type { ReactElement } from 'react';
import {
  ArrowUUpLeftIcon,
  CheckCircleIcon,
  ClockIcon,
  WarningCircleIcon,
} from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useRecord } from '@/hooks/useRecords';
import { TypeTile } from '@/modules/map/components/TypeIcon';
import { formatMoment } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';

const LOOKS = {
  running: { tone: 'info', icon: ClockIcon },
  undoing: { tone: 'info', icon: ClockIcon },
  done: { tone: 'action', icon: CheckCircleIcon },
  failed: { tone: 'danger', icon: WarningCircleIcon },
  undone: { tone: 'muted', icon: ArrowUUpLeftIcon },
} as const;

function stageOf({ state, undo }: ImportSummary): keyof typeof LOOKS {
  if (undo) return undo === 'done' ? 'undone' : 'undoing';
  return state;
}

export function ImportRow({
  summary,
  onPress,
}: {
  summary: ImportSummary;
  onPress?: () => void;
}): ReactElement {
  const type = useRecord(objectTypeRecords, summary.typeId);
  const stage = stageOf(summary);
  return (
    <Row
      leading={<TypeTile type={type} />}
      title={summary.fileName}
      detail={joinParts(type?.name, formatMoment(summary.createdAt))}
      trailing={<Pill {...LOOKS[stage]} label={t(`imports.state.${stage}`)} />}
      onPress={onPress}
    />
  );
}
