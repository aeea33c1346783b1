import { MapTrifoldIcon, SquaresFourIcon, type Icon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useSyncCounts } from '@/modules/sync/hooks/useSyncCounts';

export interface Tab {
  route: string;
  label: string;
  icon: Icon;
  count?: number;
}

export function useTabs(): Tab[] {
  const { stuck } = useSyncCounts();
  return [
    { route: 'index', label: t('shell.tabs.map'), icon: MapTrifoldIcon },
    { route: 'more', label: t('shell.tabs.more'), icon: SquaresFourIcon, count: stuck },
  ];
}
