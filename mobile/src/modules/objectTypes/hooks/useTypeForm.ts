import { zodResolver } from '@hookform/resolvers/zod';
import { noFields } from '@muster/domain/objectTypes/fields';
import { objectTypeSchema, type ObjectType } from '@muster/domain/objectTypes/objectType';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useServices } from '@/hooks/useServices';
import { TYPE_COLORS } from '../typeColors';

const draftSchema = objectTypeSchema.omit({ id: true, departmentId: true, archived: true });
export type TypeDraft = z.infer<typeof draftSchema>;
export type TypeControl = Control<z.input<typeof draftSchema>, unknown, TypeDraft>;

const BLANK: TypeDraft = {
  name: '',
  iconKey: 'map-pin',
  color: TYPE_COLORS.teal,
  category: 'asset',
  fields: noFields,
  hazardRadiusM: 100,
  hazardAdvice: '',
  residentsMayReport: false,
};

interface TypeForm {
  control: TypeControl;
  isSaving: boolean;
  save: () => Promise<void>;
  /** Leaves without asking about changes. */
  leave: () => void;
}

export function useTypeForm(saved: ObjectType | undefined): TypeForm {
  const [newId] = useState(useServices().device.randomId);
  const [initial] = useState(() => (saved ? draftSchema.parse(saved) : BLANK));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(draftSchema),
    defaultValues: initial,
  });
  // Compared as text, because the form's own `isDirty` ignores the order of the fields.
  const isChanged = JSON.stringify(useWatch({ control })) !== JSON.stringify(initial);
  const { leave } = useLeaveGuard(isChanged);

  const saving = useOnlineAction(async (api, draft: TypeDraft) => {
    if (!saved) await api.post('/object-types', { ...draft, id: newId });
    // A new type too: an earlier try whose answer was lost may have added it with older values.
    await api.patch(`/object-types/${saved?.id ?? newId}`, draft);
    showToast(t('objectTypes.saved', { name: draft.name }));
  });

  return {
    control,
    isSaving: saving.isPending,
    save: handleSubmit((draft) => saving.mutate(draft, { onSuccess: () => leave() })),
    leave,
  };
}
