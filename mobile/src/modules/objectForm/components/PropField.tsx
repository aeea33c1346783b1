import type { Field as TypeField, PropValue } from '@muster/domain/objectTypes/fields';
import type { ReactElement } from 'react';
import { Chips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Field, type FieldProps } from '@/components/ui/Field';
import { NumberField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { fromDay, toDay } from '@/modules/objects/formatProp';

interface Props extends FieldProps {
  field: TypeField;
  value: PropValue;
  onChange: (value: PropValue) => void;
}

/** The input for one of a type's own fields. Null is no answer. */
export function PropField({ field, value, onChange, ...frame }: Props): ReactElement {
  const clear = (): void => onChange(null);

  if (field.type === 'boolean') {
    // A switch could not tell "no" from "not checked yet".
    const options = [
      { value: true, label: t('common.yes') },
      { value: false, label: t('common.no') },
    ];
    return (
      <Field {...frame}>
        <Chips<PropValue>
          options={options}
          chosen={[value]}
          onPress={(answer) => onChange(answer === value ? null : answer)}
        />
      </Field>
    );
  }
  if (field.type !== 'string') {
    const hasOnlyDigits = field.type === 'integer' && (field.minimum ?? -1) >= 0;
    return (
      <NumberField
        {...frame}
        whole={hasOnlyDigits}
        value={typeof value === 'number' ? value : null}
        onChange={onChange}
      />
    );
  }
  if (field.enum) {
    const options = field.enum.map((choice) => ({ value: choice, label: choice }));
    return (
      <SelectField {...frame} options={options} value={value} onChange={onChange} onClear={clear} />
    );
  }
  if (field.format === 'date') {
    return (
      <DateField
        {...frame}
        mode="date"
        value={toDay(value)}
        onChange={(day) => onChange(fromDay(day))}
        onClear={clear}
      />
    );
  }
  return (
    <TextField
      {...frame}
      value={String(value ?? '')}
      onChangeText={(text) => onChange(text || null)}
    />
  );
}
