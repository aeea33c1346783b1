import type { FieldNote } from '@muster/domain/objects/fieldNote';
import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { NoteIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { FieldNoteItem } from '../components/FieldNoteItem';
import { ObjectListScreen } from '../components/ObjectListScreen';

export function FieldNotesScreen(): ReactElement {
  return (
    <ObjectListScreen<FieldNote>
      title={t('objects.notes.title')}
      list="field-notes"
      empty={{ icon: NoteIcon, title: t('objects.notes.none') }}
      renderItem={(note, object) => (
        <Group inset>
          <FieldNoteItem object={object} note={note} />
        </Group>
      )}
    />
  );
}
