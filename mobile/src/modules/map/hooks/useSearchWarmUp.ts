import { prepareForSearch } from '@muster/domain/map/search';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { useEffect, useRef } from 'react';

const OBJECTS_PER_FRAME = 3000;

/** Readies the objects' text a little at a time while the keyboard rises, sparing the first key. */
export function useSearchWarmUp(objects: readonly MapObject[]): void {
  const readied = useRef(0);

  useEffect(() => {
    let frame = requestAnimationFrame(readySome);
    function readySome(): void {
      const some = objects.slice(readied.current, readied.current + OBJECTS_PER_FRAME);
      prepareForSearch(some);
      readied.current += some.length;
      if (some.length > 0) frame = requestAnimationFrame(readySome);
    }
    return () => cancelAnimationFrame(frame);
  }, [objects]);
}
