import type { Incident } from '@muster/domain/incidents/incident';
import { newNoteSchema } from '@muster/domain/incidents/timeline';
import type { ReactElement } from 'react';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { useMessageDraft } from '@/modules/conversations/hooks/useMessageDraft';
import { addNote } from '../../writes';

interface Props {
  incident: Incident;
  onClose: () => void;
}

export function NoteDrawer({ incident, onClose }: Props): ReactElement {
  const { device } = useServices();
  const me = useMe();
  const save = useSave();
  const { text, error, setText, send } = useMessageDraft({
    // The incident's own id names its chat.
    subjectId: `timeline ${incident.id}`,
    schema: newNoteSchema.shape.text,
    async onSend(note) {
      const isSaved = await save(addNote(incident, me, { id: device.randomId(), text: note }));
      if (isSaved) onClose();
      return isSaved;
    },
  });

  return (
    <Drawer
      title={t('incidents.timeline.addNote')}
      holdsWork={false}
      onClose={onClose}
      footer={<Button grow label={t('incidents.timeline.saveNote')} onPress={send} />}
    >
      <TextField
        multiline
        value={text}
        error={error}
        onChangeText={setText}
        label={t('incidents.timeline.note')}
        hint={t('incidents.timeline.noteHint')}
      />
    </Drawer>
  );
}
