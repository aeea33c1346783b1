import { PHOTO_TYPE } from '@muster/domain/objects/attachment';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CloudSlashIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useIsUploading } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import type { FileOwner } from '@/services/keptFiles';
import { radius, spacing, themed, useColors } from '@/styles/theme';
import { findFile } from '../findFile';

export interface PhotoProps {
  /** Where the server has it. While the outbox holds an upload to this path, that file is shown. */
  path: string;
  owner: FileOwner;
  /** For a screen reader. */
  label: string;
}

interface Props extends PhotoProps {
  /** Gives the photo its size. */
  style: StyleProp<ViewStyle>;
  fit?: 'cover' | 'contain';
}

/** Once shown, the photo is there offline for as long as the phone holds its owner. */
export function ServerPhoto({ path, owner, label, style, fit = 'cover' }: Props): ReactElement {
  const services = useServices();
  const styles = useStyles();
  const colors = useColors();
  const isInOutbox = useIsUploading(path);
  const { data: file, isPending } = useQuery({
    queryKey: ['photo', path, isInOutbox],
    queryFn: () => findFile(services, { path, name: 'photo.jpg', type: PHOTO_TYPE }, owner),
    gcTime: 0,
  });

  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      {isPending && <ActivityIndicator color={colors.muted} />}
      {file && (
        <Image
          source={{ uri: file.uri }}
          contentFit={fit}
          // The library's disk cache would hold a second copy, which outlives the user's access.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isPending && !file && (
        <>
          <CloudSlashIcon size={24} color={colors.muted} />
          <Text variant="caption" color="muted" centered>
            {t('attachments.notDownloaded')}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.tile,
  },
}));
