import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  initial: Date;
  earliest?: Date;
  confirmLabel: string;
  cancelLabel: string;
  isDark: boolean;
  onPick: (date: Date) => void;
  onCancel: () => void;
}

/** The system's picker. It is open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
