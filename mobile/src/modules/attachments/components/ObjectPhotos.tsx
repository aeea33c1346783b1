import { attachmentPath, type Photo } from '@muster/domain/objects/attachment';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { Tappable } from '@/components/ui/Tappable';
import { t } from '@/configs/translations';
import { spacing } from '@/styles/theme';
import { useRemoveAttachment } from '../hooks/useRemoveAttachment';
import { PhotoViewer } from './PhotoViewer';
import { ServerPhoto } from './ServerPhoto';

const THUMBNAIL_SIZE = 112;

interface ThumbnailProps {
  object: MapObject;
  photo: Photo;
  number: number;
}

function Thumbnail({ object, photo, number }: ThumbnailProps): ReactElement {
  const { id, title } = object;
  const [isOpen, setOpen] = useState(false);
  const remove = useRemoveAttachment(object, 'photos', photo);
  const shown = {
    path: attachmentPath(id, 'photos', photo.id),
    owner: { kind: objectRecords, id, listedAs: { field: 'photos', id: photo.id } },
    label: t('attachments.photoOf', { number, title }),
  };

  function closeAndRemove(): void {
    setOpen(false);
    void remove?.(t('attachments.removePhotoTitle', { title }));
  }

  return (
    <>
      <Tappable aria-label={shown.label} onPress={() => setOpen(true)}>
        <ServerPhoto {...shown} style={styles.thumbnail} />
      </Tappable>
      {isOpen && (
        <PhotoViewer
          {...shown}
          onClose={() => setOpen(false)}
          onRemove={remove && closeAndRemove}
        />
      )}
    </>
  );
}

export function ObjectPhotos({ object }: { object: MapObject }): ReactElement | null {
  if (!object.photos?.length) return null;
  // This list, unlike React Native's own, can scroll sideways inside a bottom sheet on Android.
  return (
    <FlatList
      horizontal
      data={object.photos}
      renderItem={({ item, index }) => (
        <Thumbnail object={object} photo={item} number={index + 1} />
      )}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  row: { gap: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
