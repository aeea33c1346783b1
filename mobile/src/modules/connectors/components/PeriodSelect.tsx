import type { ReactElement } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import { formatPeriod } from '../formatPeriod';

const SECONDS_IN = { seconds: 1, minutes: 60, hours: 3600 };

interface Props {
  label: string;
  unit: keyof typeof SECONDS_IN;
  choices: number[];
  value: number | null;
  onChange: (value: number) => void;
  onClear?: () => void;
  placeholder?: string;
}

export function PeriodSelect({ unit, choices, ...select }: Props): ReactElement {
  // A period that was set through the API may be none of the usual ones.
  const periods = [...new Set(select.value ? [...choices, select.value] : choices)].sort(
    (a, b) => a - b,
  );
  return (
    <SelectField
      {...select}
      options={periods.map((value) => ({ value, label: formatPeriod(value * SECONDS_IN[unit]) }))}
    />
  );
}
