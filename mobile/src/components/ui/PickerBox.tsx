import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { t } from '@/configs/translations';
import { spacing, useColors } from '@/styles/theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { XIcon, type Icon } from './icons';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends FieldProps {
  icon: Icon;
  text: string | undefined;
  placeholder?: string;
  onOpen: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a picker rather than typed. */
export function PickerBox(props: Props): ReactElement {
  const { icon: Glyph, text, placeholder = t('common.choose'), onOpen, onClear, ...field } = props;
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  return (
    <Field {...field}>
      <View style={styles.row}>
        <Tappable
          aria-label={field.label}
          aria-valuetext={text ?? placeholder}
          onPress={() => {
            Keyboard.dismiss();
            onOpen();
          }}
          style={[fieldStyles.box, !!field.error && fieldStyles.invalid, styles.row, styles.fill]}
        >
          <Text color={text ? 'text' : 'muted'} numberOfLines={2} style={styles.fill}>
            {text ?? placeholder}
          </Text>
          <Glyph size={20} color={colors.muted} />
        </Tappable>
        {!!text && onClear && (
          <IconButton
            icon={XIcon}
            label={t('common.clearField', { label: field.label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
