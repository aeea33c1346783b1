import { useState, type ReactElement } from 'react';
import { t } from '@/configs/translations';
import { IconButton } from '../ui/IconButton';
import { DotsThreeIcon } from '../ui/icons';
import { MenuDrawer, type MenuItem } from './MenuDrawer';

interface Props {
  title: string;
  /** Tells a screen reader which of several it is. */
  label?: string;
  /** An item that does not apply is given as false. With none left, there is no button. */
  items: (MenuItem | false)[];
}

/** The three dots, with the menu that they open. */
export function MenuButton({
  title,
  label = t('common.moreActions'),
  items,
}: Props): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  if (!items.some(Boolean)) return null;

  return (
    <>
      <IconButton icon={DotsThreeIcon} label={label} onPress={() => setOpen(true)} />
      {isOpen && <MenuDrawer title={title} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
