import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { spacing, TOUCH_SIZE } from '@/styles/theme';
import type { WallItem } from '../hooks/useWallItems';
import { BroadcastPicture } from './BroadcastPicture';
import { Paused } from './Paused';
import { PictureButton } from './PictureButton';
import { ShowOnMapButton } from './ShowOnMapButton';
import { SourcePicture } from './SourcePicture';

export const TILE_MARGIN = spacing.xs;
const SHAPE = 4 / 3;

interface Props {
  item: WallItem;
  isPlaying: boolean;
  onPlay: () => void;
}

export function WallTile({ item, isPlaying, onPlay }: Props): ReactElement {
  const { id, name, live } = item;
  const isOffline = useIsOffline();
  const isBroadcast = item.kind === 'broadcast';
  const isWaiting = live && !isPlaying && !isOffline;

  return (
    <View style={styles.tile}>
      {isWaiting ? (
        <PictureButton label={t('video.play', { name })} aspectRatio={SHAPE} onPress={onPlay}>
          <Paused imageUrl={isBroadcast ? null : item.imageUrl} />
        </PictureButton>
      ) : (
        <PictureButton
          // The list reuses tiles, and one source's lost signal must not pass to the next.
          key={id}
          label={t('video.open', { name })}
          aspectRatio={SHAPE}
          onPress={() => router.push(isBroadcast ? `/broadcasts/${id}` : `/video/${id}`)}
        >
          {isBroadcast ? (
            <BroadcastPicture broadcast={item.broadcast} />
          ) : (
            <SourcePicture source={item} />
          )}
        </PictureButton>
      )}
      <View style={styles.caption}>
        <Text variant="label" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {!isBroadcast && <ShowOnMapButton source={item} color="action" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: TILE_MARGIN },
  caption: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, paddingLeft: 2, fontSize: 13, lineHeight: 18 },
});
