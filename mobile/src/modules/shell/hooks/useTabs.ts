import { isStaff } from '@muster/domain/accounts/roles';
import {
  BellIcon,
  ChatsCircleIcon,
  CheckSquareIcon,
  MapTrifoldIcon,
  NewspaperIcon,
  SirenIcon,
  SquaresFourIcon,
  type Icon,
} from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useUnreadAlertCount } from '@/modules/alerts/hooks/useAlerts';
import { useUnreadPosts } from '@/modules/boards/hooks/useUnreadPosts';
import { useUnreadMessageCount } from '@/modules/chat/hooks/useChats';
import { useWaitingIncidentCount } from '@/modules/incidents/hooks/useWaitingIncidentCount';
import { useSyncCounts } from '@/modules/sync/hooks/useSyncCounts';
import { useNewTaskCount } from '@/modules/tasks/hooks/useNewTaskCount';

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
  const incidents = tab('incidents', 'incidents', SirenIcon, useWaitingIncidentCount());
  const chat = tab('chat', 'chat', ChatsCircleIcon, useUnreadMessageCount());
  const tasks = tab('tasks', 'tasks', CheckSquareIcon, useNewTaskCount());
  const boards = tab('boards', 'public-boards', NewspaperIcon, useUnreadPosts().length);
  const alerts = tab('alerts', 'my-alerts', BellIcon, useUnreadAlertCount());
  const more = tab('more', 'more', SquaresFourIcon, useSyncCounts().stuck);
  return isStaff(useMe()) ? [map, incidents, chat, tasks, more] : [map, boards, alerts, more];
}
