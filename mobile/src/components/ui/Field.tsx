import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing, themed } from '@/styles/theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {!!error && <ErrorText message={error} />}
      {!!hint && !error && (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = themed((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
  },
  focused: {
    borderColor: colors.action,
    outlineColor: colors.action,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  readOnly: { borderColor: colors.tile, backgroundColor: colors.tile },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
