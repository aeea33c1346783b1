import type { ReactElement } from 'react';
import { useDepartmentName } from '@/hooks/useDepartments';
import { toggled } from '@/utils/toggled';
import { Chips } from './Chips';
import { CheckIcon, PlusIcon } from './icons';

interface Props {
  offeredIds: string[];
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

export function DepartmentChips({ offeredIds, chosenIds, onChange }: Props): ReactElement {
  const nameOf = useDepartmentName();
  return (
    <Chips
      role="checkbox"
      options={offeredIds.map((id) => ({
        value: id,
        label: nameOf(id),
        icon: chosenIds.includes(id) ? CheckIcon : PlusIcon,
      }))}
      chosen={chosenIds}
      onPress={(id) => onChange(toggled(chosenIds, id))}
    />
  );
}
