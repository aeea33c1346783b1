import type { Editable } from '@muster/domain/objects/mapObject';
import type { TypeFields } from '@muster/domain/objectTypes/fields';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import type { Problems } from '../problems';
import { PropField } from './PropField';

type Details = Pick<Editable, 'title' | 'notes' | 'props'>;

interface Props {
  fields: TypeFields;
  value: Details;
  onChange: (change: Partial<Details>) => void;
  problems: Problems;
}

/** The title, the notes and the type's own fields. */
export function DetailsStep({ fields, value, onChange, problems }: Props): ReactElement {
  const { props } = value;
  return (
    <>
      <TextField
        label={t('objects.field.title')}
        value={value.title}
        onChangeText={(title) => onChange({ title })}
        error={problems.title}
        selectTextOnFocus
      />
      <TextField
        label={t('objects.field.notes')}
        placeholder={t('objects.form.notesPlaceholder')}
        value={value.notes}
        onChangeText={(notes) => onChange({ notes })}
        error={problems.notes}
        multiline
        style={styles.notes}
      />
      {Object.entries(fields.properties).map(([key, field]) => {
        const { title = key, unit } = field;
        return (
          <PropField
            key={key}
            field={field}
            label={unit ? `${title} (${unit})` : title}
            hint={fields.required.includes(key) ? t('objects.form.required') : undefined}
            error={problems[`props.${key}`]}
            value={props[key] ?? null}
            onChange={(answer) => onChange({ props: { ...props, [key]: answer } })}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  // It starts as one line and grows, which keeps a hazard's details on one screen.
  notes: { minHeight: 50 },
});
