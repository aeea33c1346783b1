import { useState, type ReactElement } from 'react';
import { ChoiceDrawer } from '../layouts/ChoiceDrawer';
import type { FieldProps } from './Field';
import { CaretDownIcon } from './icons';
import type { Option } from './option';
import { PickerBox } from './PickerBox';

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClear?: () => void;
  placeholder?: string;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...box
}: Props<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerBox {...box} icon={CaretDownIcon} text={chosen?.label} onOpen={() => setOpen(true)} />
      {isOpen && (
        <ChoiceDrawer
          title={box.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
