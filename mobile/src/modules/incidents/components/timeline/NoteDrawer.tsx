import { zodResolver } from '@hookform/resolvers/zod';
import type { Incident } from '@muster/domain/incidents/incident';
import { newNoteSchema } from '@muster/domain/incidents/timeline';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { useSetStored, useStored } from '@/hooks/useStored';
import type { StoreDefinition } from '@/store/stores';
import { addNote } from '../../writes';

/** By incident: what was typed before the drawer was closed. */
const draftsStore: StoreDefinition<Record<string, string>> = {
  name: 'timelineDrafts',
  keep: 'memory',
  initial: {},
};

interface Props {
  incident: Incident;
  onClose: () => void;
}

export function NoteDrawer({ incident, onClose }: Props): ReactElement {
  const { device } = useServices();
  const me = useMe();
  const save = useSave();
  const draft = useStored(draftsStore, (drafts) => drafts[incident.id] ?? '');
  const setDrafts = useSetStored(draftsStore);
  const form = useForm({ resolver: zodResolver(newNoteSchema), defaultValues: { text: draft } });

  function closeKeeping(text: string): void {
    setDrafts({ [incident.id]: text });
    onClose();
  }

  const submit = form.handleSubmit(async ({ text }) => {
    if (await save(addNote(incident, me, { id: device.randomId(), text }))) closeKeeping('');
  });

  return (
    <Drawer
      title={t('incidents.timeline.addNote')}
      holdsWork={false}
      onClose={() => closeKeeping(form.getValues('text'))}
      footer={
        <Button
          grow
          label={t('incidents.timeline.saveNote')}
          busy={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <BoundTextField
        multiline
        control={form.control}
        name="text"
        label={t('incidents.timeline.note')}
        hint={t('incidents.timeline.noteHint')}
      />
    </Drawer>
  );
}
