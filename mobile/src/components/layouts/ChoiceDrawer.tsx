import type { ReactElement } from 'react';
import { ChoiceCard } from '../ui/ChoiceCard';
import type { Option } from '../ui/option';
import { Drawer } from './Drawer';

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** One choice out of several. Choosing closes the drawer. */
export function ChoiceDrawer<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactElement {
  return (
    <Drawer title={title} onClose={onClose}>
      {options.map((option) => (
        <ChoiceCard
          key={String(option.value)}
          title={option.label}
          detail={option.detail}
          icon={option.icon}
          checked={option.value === value}
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
    </Drawer>
  );
}
