import type { ForwardMove } from '@muster/domain/tasks/rules';
import type { Task } from '@muster/domain/tasks/task';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { useSave } from '@/hooks/useOutbox';
import { useTimeout } from '@/hooks/useTimeout';
import { moveTask } from '../writes';

// Done cannot be undone, and it takes Start's place, so a double tap must not reach it.
const DOUBLE_TAP_MS = 600;

interface Props {
  task: Task;
  to: ForwardMove;
  isMain?: boolean;
}

export function MoveButton({ task, to, isMain }: Props): ReactElement {
  const save = useSave();
  const [wasJustTapped, setJustTapped] = useState(false);

  useTimeout(wasJustTapped, DOUBLE_TAP_MS, () => setJustTapped(false));

  function move(): void {
    setJustTapped(true);
    void save(moveTask(task, to));
  }

  return (
    <Button
      grow={isMain}
      variant={isMain ? 'filled' : 'outline'}
      label={t(`tasks.moves.${to}`)}
      disabled={wasJustTapped}
      onPress={move}
    />
  );
}
