import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { NumberField } from '@/components/ui/NumberField';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { spacing } from '@/styles/theme';
import type { FieldDraft } from '../fieldDraft';

const BOUNDS = ['minimum', 'maximum'] as const;

interface Props {
  control: Control<FieldDraft>;
  /** Another unit would change what saved values mean. */
  isUnitFixed: boolean;
}

export function NumberRules({ control, isUnitFixed }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <BoundTextField
          control={control}
          name="unit"
          label={t('objectTypes.fields.unit')}
          readOnly={isUnitFixed}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </View>
      {BOUNDS.map((name) => (
        <View key={name} style={styles.cell}>
          <Controller
            control={control}
            name={name}
            render={({ field: { value, onChange }, fieldState }) => (
              <NumberField
                label={t(`objectTypes.fields.${name}`)}
                error={fieldState.error?.message}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
