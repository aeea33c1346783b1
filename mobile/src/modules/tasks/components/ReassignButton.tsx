import type { Participant } from '@muster/domain/incidents/incident';
import type { Task } from '@muster/domain/tasks/task';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { useSave } from '@/hooks/useOutbox';
import { PersonPicker } from '@/modules/incidents/components/PersonPicker';
import { useColleagues } from '@/modules/incidents/hooks/useColleagues';
import { useTaskLinks } from '../hooks/useTaskLinks';
import { reassignTask } from '../writes';

export function ReassignButton({ task }: { task: Task }): ReactElement {
  const save = useSave();
  const { incident, place } = useTaskLinks(task);
  const people = useColleagues()(incident);
  const [isOpen, setOpen] = useState(false);
  const label = t(task.assigneeId ? 'tasks.reassign' : 'tasks.assign');

  function giveTo(person: Participant): void {
    if (person.id !== task.assigneeId) void save(reassignTask(task, person));
  }

  return (
    <>
      <Button
        grow
        variant={task.assigneeId ? 'outline' : 'filled'}
        label={label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PersonPicker
          title={label}
          people={people}
          chosenId={task.assigneeId}
          near={place}
          onPick={giveTo}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
