import type { Threshold } from '@muster/domain/sensors/sensor';
import { useState, type ReactElement } from 'react';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { BellRingingIcon } from '@/components/ui/icons';
import { NumberField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { t } from '@/configs/translations';

const DIRECTIONS = ['above', 'below'] as const;

interface Props {
  metrics: string[];
  error?: string;
  value: Threshold | null;
  onChange: (value: Threshold | null) => void;
}

export function ThresholdFields({
  metrics,
  error,
  value: threshold,
  onChange,
}: Props): ReactElement {
  // An empty field is null here, and NaN in the threshold, which the form's schema refuses.
  const [entered, setEntered] = useState(threshold?.value ?? null);

  return (
    <>
      <SwitchRow
        icon={BellRingingIcon}
        title={t('sensors.form.switch')}
        detail={t('sensors.form.switchDetail')}
        value={threshold !== null}
        onChange={(isOn) => onChange(isOn ? { value: entered ?? NaN, alertWhen: 'above' } : null)}
      />
      {threshold && (
        <>
          <NumberField
            label={t('sensors.form.value')}
            error={error}
            value={entered}
            onChange={(value) => {
              setEntered(value);
              onChange({ ...threshold, value: value ?? NaN });
            }}
          />
          <Field label={t('sensors.form.when')}>
            <Chips
              options={DIRECTIONS.map((value) => ({ value, label: t(`sensors.form.${value}`) }))}
              chosen={[threshold.alertWhen]}
              onPress={(alertWhen) => onChange({ ...threshold, alertWhen })}
            />
          </Field>
          {metrics.length > 1 && (
            <SelectField
              label={t('sensors.form.metric')}
              placeholder={t('sensors.form.everyMetric')}
              options={metrics.map((metric) => ({ value: metric, label: metric }))}
              value={threshold.metric}
              onChange={(metric) => onChange({ ...threshold, metric })}
              onClear={() => onChange({ ...threshold, metric: null })}
            />
          )}
        </>
      )}
    </>
  );
}
