import { nextMoveOf } from '@muster/domain/tasks/rules';
import type { Task } from '@muster/domain/tasks/task';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ClipboardTextIcon } from '@/components/ui/icons';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { ObjectTile } from '@/modules/objects/components/ObjectTile';
import type { Local } from '@/store/records';
import { joinParts } from '@/utils/joinParts';
import { useTaskLinks } from '../hooks/useTaskLinks';
import { marksOf, statePillOf } from '../pills';
import { MoveButton } from './MoveButton';

interface Props {
  task: Local<Task>;
  /** For a list of one department's tasks, which names the incident in the department's place. */
  namesIncident?: boolean;
}

export function TaskRow({ task, namesIncident }: Props): ReactElement {
  const me = useMe();
  const move = nextMoveOf(me, task);
  const nameOf = useDepartmentName();
  const { incident, object } = useTaskLinks(task);
  const marks = marksOf(task, useNow());
  // The button takes the state's place at the right.
  const pills = move ? [statePillOf(task), ...marks] : marks;
  const detail = namesIncident
    ? joinParts(task.assigneeId !== me.id && task.assigneeName, (incident ?? object)?.title)
    : joinParts(nameOf(task.departmentId), task.assigneeName);

  return (
    <Row
      icon={ClipboardTextIcon}
      leading={object && <ObjectTile object={object} />}
      title={task.title}
      detail={detail}
      detailLines={2}
      trailing={!move && <Pill {...statePillOf(task)} />}
      control={move && <MoveButton task={task} to={move} />}
      onPress={() => router.push(`/tasks/${task.id}`)}
    >
      {pills.length > 0 && (
        <PillRow>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </PillRow>
      )}
    </Row>
  );
}
