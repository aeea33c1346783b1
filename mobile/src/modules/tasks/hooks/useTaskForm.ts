import { zodResolver } from '@hookform/resolvers/zod';
import { taskSchema } from '@muster/domain/tasks/task';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSave } from '@/hooks/useOutbox';
import type { Write } from '@/store/outbox/write';

const valuesSchema = taskSchema.pick({
  title: true,
  incidentId: true,
  objectId: true,
  assigneeId: true,
  dueAt: true,
});
export type TaskValues = z.infer<typeof valuesSchema>;

export interface TaskFieldProps {
  control: Control<TaskValues>;
}

interface TaskForm extends TaskFieldProps {
  isSaving: boolean;
  submit: () => Promise<void>;
}

export function useTaskForm(
  defaultValues: TaskValues,
  toWrite: (values: TaskValues) => Write,
): TaskForm {
  const save = useSave();
  const { control, formState, handleSubmit } = useForm<TaskValues>({
    resolver: zodResolver(valuesSchema),
    defaultValues,
  });
  const { leave } = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async (values) => {
    if (await save(toWrite(values))) leave();
  });
  return { control, isSaving: formState.isSubmitting, submit };
}
