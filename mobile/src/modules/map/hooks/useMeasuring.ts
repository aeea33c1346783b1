import type { Sketch } from '@muster/domain/geometry/sketch';
import { useState } from 'react';
import { useSelect } from './useSelection';
import { useSketching, type Sketching } from './useSketching';

const NOTHING: Sketch = { kind: 'line', corners: [] };

interface Measuring {
  isOn: boolean;
  sketching: Sketching;
  start: () => void;
  stop: () => void;
}

export function useMeasuring(): Measuring {
  const [sketch, setSketch] = useState<Sketch | null>(null);
  const sketching = useSketching(sketch ?? NOTHING, setSketch);
  const select = useSelect();

  return {
    isOn: sketch !== null,
    sketching,
    start() {
      select(null);
      sketching.startOver(NOTHING);
    },
    stop: () => setSketch(null),
  };
}
