import { memo, useMemo, type ReactElement } from 'react';
import type { MapLayer, MapSourceProps } from '@/device/map/types';
import { useServices } from '@/hooks/useServices';
import { useCanvas } from '../hooks/useCanvas';

function isText(layer: MapLayer): boolean {
  return layer.type === 'symbol' && layer.layout?.['text-field'] !== undefined;
}

/** GeoJSON and the layers that draw it. Keep `data` and `layers` the same until they change. */
export const MapSource = memo(function MapSource(props: MapSourceProps): ReactElement {
  const { id, level, data, layers, onPress } = props;
  const { Source } = useServices().device.map;
  const { capturesTaps } = useCanvas();

  // A source draws nothing until its fonts arrive. Kept apart, only text waits for the network.
  const graphics = useMemo(() => layers.filter((layer) => !isText(layer)), [layers]);
  const texts = useMemo(() => layers.filter(isText), [layers]);

  return (
    <>
      <Source
        id={id}
        level={level}
        data={data}
        layers={graphics}
        onPress={capturesTaps ? undefined : onPress}
      />
      {texts.length > 0 && <Source id={`${id}-text`} level="text" data={data} layers={texts} />}
    </>
  );
});
