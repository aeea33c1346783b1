import { canDispatch } from '@muster/domain/accounts/roles';
import type { Task } from '@muster/domain/tasks/task';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { MenuButton } from '@/components/layouts/MenuButton';
import { PencilSimpleIcon, UserMinusIcon, XCircleIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { moveTask, reassignTask } from '../writes';

export function TaskMenu({ task }: { task: Task }): ReactElement {
  const isDispatcher = canDispatch(useMe());
  const save = useSave();
  const confirm = useConfirm();

  async function cancel(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('tasks.cancelTitle', { title: task.title }),
      message: t('tasks.cancelMessage'),
      action: t('tasks.cancel'),
      cancel: t('tasks.keep'),
    });
    if (isConfirmed) await save(moveTask(task, 'cancelled'));
  }

  const mayUnassign = isDispatcher && task.assigneeId !== null;
  const items = [
    {
      icon: PencilSimpleIcon,
      label: t('tasks.edit'),
      onPress: () => router.push(`/tasks/${task.id}/edit`),
    },
    mayUnassign && {
      icon: UserMinusIcon,
      label: t('tasks.unassign'),
      onPress: () => save(reassignTask(task, null)),
    },
    isDispatcher && {
      icon: XCircleIcon,
      label: t('tasks.cancel'),
      destructive: true,
      onPress: cancel,
    },
  ];
  return <MenuButton title={task.title} items={items} />;
}
