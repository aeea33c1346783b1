import type { Fix } from '@muster/domain/geometry/fix';
import type { Geometry } from '@muster/domain/geometry/schema';
import { myLocationStore } from '@/store/myLocation';
import { formatWayTo } from '@/utils/formatDistance';
import { useStored } from './useStored';
import { useUnits } from './useUnits';

/** Changes every second, so use it in the smallest component that needs it. */
export function useMyFix(): Fix | null {
  return useStored(myLocationStore, ({ fix }) => fix);
}

/** "140 m northwest", or null without a position. */
export function useWayTo(geometry: Geometry | undefined): string | null {
  const units = useUnits();
  return useStored(myLocationStore, ({ fix }) =>
    fix && geometry ? formatWayTo(fix, geometry, units) : null,
  );
}
