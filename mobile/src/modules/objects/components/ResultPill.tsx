import type { InspectionResult } from '@muster/domain/objects/fieldNote';
import type { ReactElement } from 'react';
import { CheckCircleIcon, XCircleIcon } from '@/components/ui/icons';
import { Pill, PillRow } from '@/components/ui/Pill';
import { t } from '@/configs/translations';

export const RESULT_ICONS = { pass: CheckCircleIcon, fail: XCircleIcon };

export function ResultPill({ result }: { result: InspectionResult }): ReactElement {
  return (
    <PillRow>
      <Pill
        icon={RESULT_ICONS[result]}
        tone={result === 'pass' ? 'action' : 'danger'}
        label={t(`objects.notes.result.${result}`)}
      />
    </PillRow>
  );
}
