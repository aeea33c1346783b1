import type { MapObject } from '@muster/domain/objects/mapObject';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { VISIBILITY_ICONS } from '../visibilityIcons';

const MOST_NAMES = 3;

export function SharingPill({ object }: { object: MapObject }): ReactElement {
  const { visibility, ownerDeptId, sharedWith = [] } = object;
  const nameOf = useDepartmentName();

  function label(): string {
    if (visibility === 'public') return t('sharing.public');
    if (visibility === 'department') return t('sharing.only', { department: nameOf(ownerDeptId) });
    if (sharedWith.length > MOST_NAMES)
      return t('sharing.sharedWithMany', { count: sharedWith.length });
    return t('sharing.sharedWith', { departments: sharedWith.map(nameOf).sort().join(', ') });
  }

  const tone = visibility === 'department' ? 'muted' : 'info';
  return <Pill tone={tone} icon={VISIBILITY_ICONS[visibility]} label={label()} />;
}
