import { createContext, use, useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '@/styles/theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = FieldProps & InputProps;

/** Tells the drawer around a field that it now holds typed text. */
export const OnTypedContext = createContext<(() => void) | null>(null);

export function TextField({
  label,
  hint,
  error,
  style,
  onBlur,
  onChangeText,
  ...input
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const onTyped = use(OnTypedContext);
  const [isFocused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        returnKeyType={input.multiline ? 'default' : 'done'}
        onChangeText={(text) => {
          onTyped?.();
          onChangeText?.(text);
        }}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          !!error && fieldStyles.invalid,
          input.readOnly && fieldStyles.readOnly,
          input.multiline && styles.multiline,
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

interface BoundProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field that takes its value and its error from a form. */
export function BoundTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: BoundProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 76,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
