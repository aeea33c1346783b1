import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

interface Props extends FieldProps {
  value: number | null;
  /** Null for an empty field, and NaN for text that is no number, which the form's schema refuses. */
  onChange: (value: number | null) => void;
  /** Offers only digits. */
  whole?: boolean;
  placeholder?: string;
}

// Only this keypad has a minus sign on iOS.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

// "1,060" is a thousand to some and one to others, so it is refused rather than guessed.
const AMBIGUOUS_COMMA = /[1-9]\d*,\d{3}$/;

function toNumber(text: string): number | null {
  const typed = text.trim();
  if (typed === '') return null;
  return AMBIGUOUS_COMMA.test(typed) ? NaN : Number(typed.replace(',', '.'));
}

export function NumberField({ value, onChange, whole, ...field }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <TextField
      {...field}
      keyboardType={whole ? 'number-pad' : SIGNED_KEYPAD}
      value={Object.is(toNumber(typed), value) ? typed : String(value ?? '')}
      onChangeText={(text) => {
        setTyped(text);
        onChange(toNumber(text));
      }}
    />
  );
}
