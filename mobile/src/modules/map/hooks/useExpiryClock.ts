import type { MapObject } from '@muster/domain/objects/mapObject';
import { useMemo } from 'react';
import { useServerNow } from '@/hooks/useServerNow';

/** A time to judge hazards by, which moves only when one of them expires, so nothing redraws idly. */
export function useExpiryClock(objects: readonly MapObject[]): number {
  const now = useServerNow();
  return useMemo(
    () =>
      objects
        .map(({ hazardExpiresAt }) => (hazardExpiresAt ? Date.parse(hazardExpiresAt) : 0))
        .reduce((latest, expiry) => (expiry <= now ? Math.max(latest, expiry) : latest), 0),
    [objects, now],
  );
}
