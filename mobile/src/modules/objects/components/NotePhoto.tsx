import { notePhotoPath, type FieldNote } from '@muster/domain/objects/fieldNote';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { t } from '@/configs/translations';
import { useIsUploading } from '@/hooks/useOutbox';
import { PhotoViewer } from '@/modules/attachments/components/PhotoViewer';
import { ServerPhoto } from '@/modules/attachments/components/ServerPhoto';
import { spacing } from '@/styles/theme';

export function NotePhoto({
  objectId,
  note,
}: {
  objectId: string;
  note: FieldNote;
}): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  const photo = {
    path: notePhotoPath(objectId, note.id),
    owner: { kind: objectRecords, id: objectId },
    label: t('objects.notes.photo'),
  };
  const isInOutbox = useIsUploading(photo.path);
  if (!note.hasPhoto && !isInOutbox) return null;

  return (
    <>
      <Tappable aria-label={photo.label} onPress={() => setOpen(true)} style={styles.button}>
        <ServerPhoto {...photo} style={styles.thumbnail} />
      </Tappable>
      {isOpen && <PhotoViewer {...photo} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: spacing.xs },
  thumbnail: { width: 112, height: 112 },
});
