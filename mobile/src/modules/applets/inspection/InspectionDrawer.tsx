import { zodResolver } from '@hookform/resolvers/zod';
import { fieldNoteSchema, inspectionResultSchema } from '@muster/domain/objects/fieldNote';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Drawer } from '@/components/layouts/Drawer';
import { Group } from '@/components/layouts/Group';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { PhotoSourceMenu } from '@/modules/attachments/components/PhotoSourceMenu';
import { PickedPhotos } from '@/modules/attachments/components/PickedPhotos';
import { RESULT_ICONS } from '@/modules/objects/components/ResultPill';
import { addFieldNote, addNotePhoto } from '@/modules/objects/writes';
import { keptFiles } from '@/services/keptFiles';

const formSchema = fieldNoteSchema.pick({ text: true }).extend({ result: inspectionResultSchema });

interface Props {
  object: WholeObject;
  onClose: () => void;
}

export function InspectionDrawer({ object, onClose }: Props): ReactElement {
  const services = useServices();
  const me = useMe();
  const save = useSave();
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const [isPicking, setPicking] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: '' },
  });
  const result = useController({ control, name: 'result' });
  const results = inspectionResultSchema.options.map((value) => ({
    value,
    label: t(`applets.inspection.${value}`),
    icon: RESULT_ICONS[value],
  }));

  const submit = handleSubmit(async (values) => {
    const id = services.device.randomId();
    const uploads = photo ? [addNotePhoto(object, id, photo)] : [];
    if (await save(addFieldNote(object, { id, ...values }, me), ...uploads)) onClose();
  });

  function dropPhoto(): void {
    if (photo) keptFiles(services).discard(photo);
    setPhoto(null);
  }

  return (
    <Drawer
      title={t('applets.inspection.title', { title: object.title })}
      holdsWork={formState.isDirty || photo !== null}
      onClose={() => {
        dropPhoto();
        onClose();
      }}
      footer={
        <>
          {!photo && (
            <Button
              grow
              variant="outline"
              label={t('attachments.addPhoto')}
              onPress={() => setPicking(true)}
            />
          )}
          <Button grow label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <Group gap="lg">
        <Field label={t('applets.inspection.result')} error={result.fieldState.error?.message}>
          <Chips options={results} chosen={[result.field.value]} onPress={result.field.onChange} />
        </Field>
        <BoundTextField
          multiline
          control={control}
          name="text"
          label={t('applets.inspection.note')}
          placeholder={t('applets.inspection.notePlaceholder')}
          hint={t('objects.notes.hint')}
        />
        {photo && <PickedPhotos photos={[photo]} onRemove={dropPhoto} />}
      </Group>
      {isPicking && <PhotoSourceMenu onPick={setPhoto} onClose={() => setPicking(false)} />}
    </Drawer>
  );
}
