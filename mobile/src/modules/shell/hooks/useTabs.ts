import { isStaff } from '@muster/domain/accounts/roles';
import {
  ChatsCircleIcon,
  MapTrifoldIcon,
  NewspaperIcon,
  SquaresFourIcon,
  type Icon,
} from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useUnreadPosts } from '@/modules/boards/hooks/useUnreadPosts';
import { useUnreadMessageCount } from '@/modules/chat/hooks/useChats';
import { useSyncCounts } from '@/modules/sync/hooks/useSyncCounts';

export interface Tab {
  route: string;
  label: string;
  icon: Icon;
  count: number;
}

type TabName = 'map' | 'incidents' | 'chat' | 'tasks' | 'boards' | 'alerts' | 'more';

function tab(name: TabName, route: string, icon: Icon, count: number = 0): Tab {
  return { route, label: t(`shell.tabs.${name}`), icon, count };
}

export function useTabs(): Tab[] {
  const map = tab('map', 'index', MapTrifoldIcon);
  const chat = tab('chat', 'chat', ChatsCircleIcon, useUnreadMessageCount());
  const boards = tab('boards', 'public-boards', NewspaperIcon, useUnreadPosts().length);
  const more = tab('more', 'more', SquaresFourIcon, useSyncCounts().stuck);
  return isStaff(useMe()) ? [map, chat, more] : [map, boards, more];
}
