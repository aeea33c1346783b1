import { limits } from '@muster/domain/limits';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { DistanceField } from '@/components/ui/DistanceField';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import type { TypeControl } from '../hooks/useTypeForm';

export function HazardDefaults({ control }: { control: TypeControl }): ReactElement | null {
  const category = useWatch({ control, name: 'category' });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'hazardRadiusM' });
  // An error that blocks saving stays in sight, whatever the category has since become.
  if (category !== 'hazard' && !error) return null;

  return (
    <>
      <DistanceField
        label={t('objectTypes.dangerZone')}
        hint={t('objectTypes.dangerZoneHint')}
        metres={value}
        onChange={onChange}
        isRefused={!!error}
        mostM={limits.hazardRadiusM}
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
