import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { DatePickerProps } from '@/device/datePicker/types';

/** A test picks by typing an ISO date into "Date picker". */
export function TestDatePicker({ onPick }: DatePickerProps): ReactElement {
  return <TextInput aria-label="Date picker" onChangeText={(text) => onPick(new Date(text))} />;
}
