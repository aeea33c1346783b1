import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import type { WallItem } from './useWallItems';

/** Phones have few video decoders, and a crew's data plan has an end. */
const MOST_PLAYING = 4;

interface PlayingTiles {
  playingIds: string[];
  /** Plays a tile in place of another. */
  play: (id: string) => void;
  onViewableItemsChanged: (change: { viewableItems: ViewToken<WallItem>[] }) => void;
}

/** Of the tiles in view, those that the user last asked for play, and then the topmost. */
export function usePlayingTiles(items: WallItem[]): PlayingTiles {
  // The list reports again only when other places come into view, not when their items change.
  const [placesInView, setPlacesInView] = useState<number[]>([]);
  const [askedIds, setAskedIds] = useState<string[]>([]);
  const onViewableItemsChanged = useCallback<PlayingTiles['onViewableItemsChanged']>(
    ({ viewableItems }) => setPlacesInView(viewableItems.flatMap(({ index }) => index ?? [])),
    [],
  );

  const playingIds = items
    .filter(({ live }, place) => live && placesInView.includes(place))
    .map(({ id }) => id)
    .sort((a, b) => askedIds.lastIndexOf(b) - askedIds.lastIndexOf(a))
    .slice(0, MOST_PLAYING);

  return { playingIds, play: (id) => setAskedIds([...askedIds, id]), onViewableItemsChanged };
}
