import { isOpenTask, isOverdue } from '@muster/domain/tasks/rules';
import type { Task, TaskState } from '@muster/domain/tasks/task';
import {
  CheckCircleIcon,
  ClockIcon,
  CloudArrowUpIcon,
  PlayIcon,
  TimerIcon,
  UserPlusIcon,
  XCircleIcon,
} from '@/components/ui/icons';
import type { PillProps } from '@/components/ui/Pill';
import { t } from '@/configs/translations';
import type { Local } from '@/store/records';
import { formatDuration } from '@/utils/formatTime';

const STATE_LOOKS: Record<TaskState, Omit<PillProps, 'label'>> = {
  new: { tone: 'muted', icon: UserPlusIcon },
  assigned: { tone: 'pending', icon: ClockIcon },
  in_progress: { tone: 'info', icon: PlayIcon },
  done: { tone: 'action', icon: CheckCircleIcon },
  cancelled: { tone: 'muted', icon: XCircleIcon },
};

export function statePillOf({ state }: Task): PillProps {
  return { ...STATE_LOOKS[state], label: t(`tasks.states.${state}`) };
}

function dueMarkOf(task: Task, now: number): PillProps | null {
  if (!task.dueAt || !isOpenTask(task)) return null;
  const duration = formatDuration(Math.abs(Date.parse(task.dueAt) - now));
  return isOverdue(task, now)
    ? { tone: 'danger', icon: TimerIcon, label: t('tasks.overdueBy', { duration }) }
    : { tone: 'muted', icon: TimerIcon, label: t('tasks.dueIn', { duration }) };
}

/** When the task is due, and whether a change to it is still unsent. */
export function marksOf(task: Local<Task>, now: number): PillProps[] {
  const pending: PillProps = {
    tone: 'pending',
    icon: CloudArrowUpIcon,
    label: t('common.pending'),
  };
  return [dueMarkOf(task, now), task.pendingLocal ? pending : null].filter((mark) => mark !== null);
}
