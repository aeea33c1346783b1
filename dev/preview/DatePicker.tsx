import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import type { DatePickerProps } from '@/device/datePicker/types';
import { fonts } from '@/styles/theme';

export function PreviewDatePicker(props: DatePickerProps): ReactElement {
  const { title, mode, initial, isDark, confirmLabel, onPick, onCancel } = props;
  const [text, setText] = useState(
    format(initial, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm"),
  );
  return (
    <Drawer
      title={title}
      onClose={onCancel}
      footer={
        <Button grow label={confirmLabel} disabled={!text} onPress={() => onPick(parseISO(text))} />
      }
    >
      <input
        aria-label="Date picker"
        type={mode === 'date' ? 'date' : 'datetime-local'}
        defaultValue={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          font: `16px ${fonts.regular}`,
          padding: 12,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </Drawer>
  );
}
