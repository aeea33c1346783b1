import { zodResolver } from '@hookform/resolvers/zod';
import { newFieldNoteSchema } from '@muster/domain/objects/fieldNote';
import type { MapObject } from '@muster/domain/objects/mapObject';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import type { StoreDefinition } from '@/store/stores';
import { addFieldNote } from '../writes';

/** By object. A stray touch closes a drawer, so what was typed waits for it to open again. */
const unsavedNotesStore: StoreDefinition<Record<string, string>> = {
  name: 'unsavedFieldNotes',
  keep: 'memory',
  initial: {},
};

interface Props {
  object: MapObject;
  onClose: () => void;
}

export function FieldNoteDrawer({ object, onClose }: Props): ReactElement {
  const { device, stores } = useServices();
  const me = useMe();
  const save = useSave();
  const unsavedNotes = stores.get(unsavedNotesStore);
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(newFieldNoteSchema),
    defaultValues: { text: unsavedNotes.getState()[object.id] ?? '' },
  });

  function closeKeeping(text: string): void {
    unsavedNotes.setState({ [object.id]: text });
    onClose();
  }

  const submit = handleSubmit(async ({ text }) => {
    if (await save(addFieldNote(object, { id: device.randomId(), text }, me))) closeKeeping('');
  });

  return (
    <Drawer
      title={t('objects.notes.addTitle')}
      holdsWork={false}
      onClose={() => closeKeeping(getValues('text'))}
      footer={
        <Button grow label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />
      }
    >
      <BoundTextField
        control={control}
        name="text"
        label={t('objects.notes.label')}
        hint={t('objects.notes.hint')}
        placeholder={t('objects.notes.placeholder')}
        multiline
      />
    </Drawer>
  );
}
