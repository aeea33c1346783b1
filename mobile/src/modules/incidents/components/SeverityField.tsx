import { SEVERITIES, type Severity } from '@muster/domain/incidents/incident';
import type { ReactElement } from 'react';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Field } from '@/components/ui/Field';
import { WarningCircleIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useColors } from '@/styles/theme';
import { severityLabel } from '../labels';
import { SEVERITY_TONES } from './IncidentPills';

interface Props {
  value: Severity;
  onChange: (severity: Severity) => void;
}

export function SeverityField({ value, onChange }: Props): ReactElement {
  const colors = useColors();
  return (
    <Field label={t('incidents.form.severity')}>
      {SEVERITIES.map((severity) => (
        <ChoiceCard
          key={severity}
          leading={
            <WarningCircleIcon size={24} weight="fill" color={colors[SEVERITY_TONES[severity]]} />
          }
          title={severityLabel(severity)}
          checked={severity === value}
          onPress={() => onChange(severity)}
        />
      ))}
    </Field>
  );
}
