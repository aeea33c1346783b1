import { limits } from '@muster/domain/limits';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { FieldNoteDrawer } from './FieldNoteDrawer';
import { FieldNoteItem } from './FieldNoteItem';

export function FieldNotes({ object }: { object: WholeObject }): ReactElement {
  const [isAdding, setAdding] = useState(false);
  const newestFirst = [...(object.fieldNotes ?? [])].reverse();
  return (
    <Group>
      <SectionTitle
        title={t('objects.notes.title')}
        action={{ label: t('objects.notes.add'), onPress: () => setAdding(true) }}
      />
      {newestFirst.map((note) => (
        <FieldNoteItem key={note.id} object={object} note={note} />
      ))}
      {newestFirst.length === 0 && (
        <Text variant="detail" color="muted">
          {t('objects.notes.none')}
        </Text>
      )}
      {newestFirst.length >= limits.fieldNotesOnPhone && (
        <Button
          variant="plain"
          label={t('objects.notes.all')}
          onPress={() => router.push(`/objects/${object.id}/notes`)}
        />
      )}
      {isAdding && <FieldNoteDrawer object={object} onClose={() => setAdding(false)} />}
    </Group>
  );
}
