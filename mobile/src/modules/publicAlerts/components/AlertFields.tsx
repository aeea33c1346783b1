import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateField } from '@/components/ui/DateField';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import type { AlertWords } from '../hooks/useAlertForm';

export function AlertFields({ control }: { control: Control<AlertWords> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'expiresAt' });
  return (
    <>
      <BoundTextField
        control={control}
        name="title"
        label={t('publicAlerts.form.headline')}
        placeholder={t('publicAlerts.form.headlinePlaceholder')}
      />
      <BoundTextField
        multiline
        control={control}
        name="message"
        label={t('publicAlerts.form.advice')}
      />
      <DateField
        mode="datetime"
        label={t('publicAlerts.form.expiry')}
        value={new Date(field.value)}
        earliest={new Date()}
        onChange={(moment) => field.onChange(moment.toISOString())}
        error={fieldState.error?.message}
      />
    </>
  );
}
