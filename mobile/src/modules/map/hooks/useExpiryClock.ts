import type { MapObject } from '@muster/domain/objects/mapObject';
import { useMemo } from 'react';
import { useNow } from '@/hooks/useNow';

/** A time to judge hazards by, which moves only when one of them expires, so nothing redraws idly. */
export function useExpiryClock(objects: readonly MapObject[]): number {
  const now = useNow();
  return useMemo(
    () =>
      objects
        .map(({ hazardExpiresAt }) => (hazardExpiresAt ? Date.parse(hazardExpiresAt) : 0))
        .reduce((latest, expiry) => (expiry <= now ? Math.max(latest, expiry) : latest), 0),
    [objects, now],
  );
}
