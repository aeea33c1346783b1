import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';
import type { Leave } from '@/hooks/useLeave';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

export interface Draft<Values extends FieldValues> {
  values: Values;
  errors: FieldErrors<Values>;
  change: (changes: Partial<Values>) => void;
  /** Shows what is wrong with these fields, and resolves to true if nothing is. */
  check: (names: Path<Values>[]) => Promise<boolean>;
  /** Leaves without asking about changes. */
  leave: Leave;
}

/** A form that is filled in over several steps, each checked as it is left. */
export function useSourceDraft<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  initial: Values,
): Draft<Values> {
  const { control, formState, setValue, getFieldState, trigger } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });
  const values = useWatch({ control }) as Values;
  const { leave } = useLeaveGuard(formState.isDirty);

  function change(changes: Partial<Values>): void {
    for (const [key, value] of Object.entries(changes)) {
      const name = key as Path<Values>;
      setValue(name, value, { shouldDirty: true, shouldValidate: getFieldState(name).invalid });
    }
  }

  return { values, errors: formState.errors, change, check: trigger, leave };
}
