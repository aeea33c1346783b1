import { limits } from '@muster/domain/limits';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { NumberField } from '@/components/ui/NumberField';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { useUnits } from '@/hooks/useUnits';
import { formatDistance } from '@/utils/formatDistance';
import type { TypeControl } from '../hooks/useTypeForm';

export function HazardDefaults({ control }: { control: TypeControl }): ReactElement | null {
  const units = useUnits();
  const category = useWatch({ control, name: 'category' });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'hazardRadiusM' });
  // An error that blocks saving stays in sight, whatever the category has since become.
  if (category !== 'hazard' && !error) return null;

  return (
    <>
      <NumberField
        whole
        label={t('objectTypes.dangerZone')}
        hint={t('objectTypes.dangerZoneHint', { distance: formatDistance(value || 0, units) })}
        error={error?.message}
        value={value}
        onChange={onChange}
      />
      <BoundTextField
        multiline
        control={control}
        name="hazardAdvice"
        label={t('objectTypes.advice')}
        placeholder={t('objectTypes.adviceExample')}
        maxLength={limits.notesLength}
      />
    </>
  );
}
