import { steadied, type Pose } from '@muster/domain/ar/pose';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';

export interface Compass {
  /** Null until the first reading. */
  pose: Pose | null;
  isReliable: boolean;
}

export function useCompass(): Compass {
  const { compass } = useServices().device;
  const [pose, setPose] = useState<Pose | null>(null);
  const [isReliable, setReliable] = useState(true);
  useEffect(
    () =>
      compass.watch((reading) => {
        setPose((shown) => (shown ? steadied(shown, reading.pose) : reading.pose));
        setReliable(reading.isReliable);
      }),
    [compass],
  );
  return { pose, isReliable };
}
