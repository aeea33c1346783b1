import type { Visibility } from '@muster/domain/objects/mapObject';
import { GlobeIcon, LockSimpleIcon, UsersThreeIcon, type Icon } from '@/components/ui/icons';

export const VISIBILITY_ICONS: Record<Visibility, Icon> = {
  department: LockSimpleIcon,
  shared: UsersThreeIcon,
  public: GlobeIcon,
};
