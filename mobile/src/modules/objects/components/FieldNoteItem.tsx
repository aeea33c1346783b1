import type { FieldNote } from '@muster/domain/objects/fieldNote';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { mayRemoveNote } from '@muster/domain/objects/permissions';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TrashIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useSave } from '@/hooks/useOutbox';
import type { Local } from '@/store/records';
import { fonts, spacing } from '@/styles/theme';
import { formatAge } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { removeFieldNote } from '../writes';
import { NotePhoto } from './NotePhoto';
import { ResultPill } from './ResultPill';

interface Props {
  object: MapObject;
  note: Local<FieldNote>;
}

export function FieldNoteItem({ object, note }: Props): ReactElement {
  const { id, text, result, authorName, createdAt, pendingLocal } = note;
  const me = useMe();
  const now = useNow();
  const confirm = useConfirm();
  const save = useSave();

  async function remove(): Promise<void> {
    const title = t('objects.notes.removeTitle', { name: authorName });
    const isConfirmed = await confirm({ title, message: text, action: t('common.remove') });
    if (isConfirmed) await save(removeFieldNote(object, id));
  }

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {result && <ResultPill result={result} />}
        {text !== '' && (
          <Text variant="label" selectable style={styles.note}>
            {text}
          </Text>
        )}
        <NotePhoto objectId={object.id} note={note} />
        <Text variant="detail" color={pendingLocal ? 'pending' : 'muted'}>
          {joinParts(authorName, pendingLocal ? t('common.pending') : formatAge(createdAt, now))}
        </Text>
      </View>
      {mayRemoveNote(me, object, note) && (
        <IconButton
          icon={TrashIcon}
          color="muted"
          label={t('objects.notes.remove')}
          onPress={remove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -spacing.md },
  words: { flex: 1, gap: 2, paddingRight: spacing.md },
  note: { fontFamily: fonts.regular },
});
