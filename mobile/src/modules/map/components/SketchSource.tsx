import { useMemo, type ReactElement } from 'react';
import { sketchFeatures, sketchLayers } from '../drawing/sketch';
import type { Sketching } from '../hooks/useSketching';
import { MapSource } from './MapSource';

export function SketchSource({ sketching }: { sketching: Sketching }): ReactElement {
  const { sketch, heldIndex } = sketching;
  const data = useMemo(() => sketchFeatures(sketch, heldIndex), [sketch, heldIndex]);
  return <MapSource id="sketch" level="tools" data={data} layers={sketchLayers} />;
}
