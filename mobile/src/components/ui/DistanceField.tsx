import { useState, type ReactElement } from 'react';
import { t } from '@/configs/translations';
import { useUnits } from '@/hooks/useUnits';
import { METRES_PER_UNIT } from '@/utils/formatDistance';
import { formatNumber } from '@/utils/formatNumber';
import { NumberField } from './NumberField';

interface Props {
  /** The unit is added to it. */
  label: string;
  hint?: string;
  /** NaN for a field that holds no number, which the form's schema refuses. */
  metres: number;
  onChange: (metres: number) => void;
  /** Names the range as the error. A schema's own message would speak of metres. */
  isRefused: boolean;
  leastM?: number;
  mostM: number;
}

/** A distance that is kept in whole metres, and typed in metres or feet as the user chose. */
export function DistanceField(props: Props): ReactElement {
  const { label, hint, metres, onChange, isRefused, leastM = 0, mostM } = props;
  const units = useUnits();
  // Kept as typed, since feet do not survive the trip through whole metres.
  const [typed, setTyped] = useState<number | null>(null);

  const unitM = METRES_PER_UNIT[units];
  const toMetres = (amount: number | null): number => Math.round((amount ?? NaN) * unitM);
  const toAmount = (lengthM: number): number => Math.round(lengthM / unitM);
  const range = { least: formatNumber(toAmount(leastM)), most: formatNumber(toAmount(mostM)) };

  return (
    <NumberField
      whole
      label={t(`distance.${units}`, { label })}
      hint={hint}
      error={isRefused ? t('distance.outOfRange', range) : undefined}
      value={Object.is(toMetres(typed), metres) ? typed : toAmount(metres)}
      onChange={(amount) => {
        setTyped(amount);
        onChange(toMetres(amount));
      }}
    />
  );
}
