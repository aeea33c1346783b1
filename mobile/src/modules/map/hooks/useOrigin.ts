import { metresBetween } from '@muster/domain/geometry/distance';
import type { LatLng } from '@muster/domain/geometry/schema';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { myLocationStore } from '@/store/myLocation';
import { useFirstCamera, WHOLE_WORLD } from './useFirstCamera';

const STEP_M = 20;

/** My position, which moves only in steps, so that a list is not reshuffled by GPS jitter. */
export function useSteadyPosition(stepM: number = STEP_M): LatLng | null {
  const location = useServices().stores.get(myLocationStore);
  const [position, setPosition] = useState(() => location.getState().fix);
  useEffect(
    () =>
      location.subscribe(({ fix }) =>
        setPosition((last) => (last && fix && metresBetween(last, fix) < stepM ? last : fix)),
      ),
    [location, stepM],
  );
  return position;
}

/** What lists measure from: my position, or else the middle of the map. */
export function useOrigin(): { origin: LatLng; isMe: boolean } {
  const position = useSteadyPosition();
  const middle = useFirstCamera() ?? WHOLE_WORLD;
  return { origin: position ?? middle, isMe: position !== null };
}
