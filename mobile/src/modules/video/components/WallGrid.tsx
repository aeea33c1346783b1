import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { READABLE_WIDTH } from '@/components/layouts/Screen';
import { spacing, useTextScale } from '@/styles/theme';
import { usePlayingTiles } from '../hooks/usePlayingTiles';
import type { WallItem } from '../hooks/useWallItems';
import { TILE_MARGIN, WallTile } from './WallTile';

const NARROWEST_TILE = 175;
/** Tiles that only fly past in a scroll start no player. */
const IN_VIEW = { itemVisiblePercentThreshold: 60, minimumViewTime: 250 };

export function WallGrid({ items }: { items: WallItem[] }): ReactElement {
  const { playingIds, play, onViewableItemsChanged } = usePlayingTiles(items);
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const fitting = Math.floor(Math.min(width, READABLE_WIDTH) / (NARROWEST_TILE * textScale));

  return (
    <FlashList
      data={items}
      numColumns={Math.max(1, fitting)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <WallTile
          item={item}
          isPlaying={playingIds.includes(item.id)}
          onPlay={() => play(item.id)}
        />
      )}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={onViewableItemsChanged}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - TILE_MARGIN, paddingBottom: spacing.lg },
});
