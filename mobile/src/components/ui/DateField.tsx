import { useState, type ReactElement } from 'react';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { useIsDark } from '@/styles/theme';
import { formatDay, formatMoment } from '@/utils/formatTime';
import type { FieldProps } from './Field';
import { CalendarBlankIcon } from './icons';
import { PickerBox } from './PickerBox';

interface Props extends FieldProps {
  mode: 'date' | 'datetime';
  value: Date | null;
  onChange: (value: Date) => void;
  onClear?: () => void;
  earliest?: Date;
  placeholder?: string;
}

export function DateField({ mode, value, onChange, earliest, ...box }: Props): ReactElement {
  const { DatePicker } = useServices().device;
  const isDark = useIsDark();
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const describe = mode === 'date' ? formatDay : formatMoment;
  return (
    <>
      <PickerBox
        {...box}
        icon={CalendarBlankIcon}
        text={value ? describe(value) : undefined}
        onOpen={() => setOpenedAt(value ?? new Date())}
      />
      {openedAt && (
        <DatePicker
          title={box.label}
          mode={mode}
          initial={openedAt}
          earliest={earliest}
          isDark={isDark}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={() => setOpenedAt(null)}
          onPick={(date) => {
            setOpenedAt(null);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
