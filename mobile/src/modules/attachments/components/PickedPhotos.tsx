import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { XIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import { radius, spacing, themed } from '@/styles/theme';

interface Props {
  photos: LocalFile[];
  onRemove?: (photo: LocalFile) => void;
}

/** The photos of a form that is not saved yet. */
export function PickedPhotos({ photos, onRemove }: Props): ReactElement | null {
  const styles = useStyles();
  if (photos.length === 0) return null;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.uri} style={styles.cell}>
          <Image
            source={{ uri: photo.uri }}
            cachePolicy="memory"
            accessible
            accessibilityLabel={t('attachments.newPhoto', { number: index + 1 })}
            style={styles.photo}
          />
          {onRemove && (
            <View style={styles.remove}>
              <IconButton
                floating
                icon={XIcon}
                label={t('attachments.removePhoto')}
                onPress={() => onRemove(photo)}
              />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', aspectRatio: 1, padding: spacing.xs },
  photo: { flex: 1, borderRadius: radius.card, backgroundColor: colors.tile },
  remove: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
