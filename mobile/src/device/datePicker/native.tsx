import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DatePickerProps } from './types';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      isVisible
      mode={props.mode}
      date={props.initial}
      minimumDate={props.earliest}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      isDarkModeEnabled={props.isDark}
      themeVariant={props.isDark ? 'dark' : 'light'}
      onConfirm={props.onPick}
      onCancel={props.onCancel}
    />
  );
}
