import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import type { MapLayer, MapLevel, MapSourceProps } from './types';

interface LayerProps {
  id: string;
  belowLayerID: string;
  filter: unknown;
  minZoomLevel?: number;
  maxZoomLevel?: number;
  style: object;
}

const LAYERS = { circle: CircleLayer, fill: FillLayer, line: LineLayer, symbol: SymbolLayer };

// The library measures a finger in points on iOS, but in pixels on Android.
const FINGER_SIZE = 44 * (Platform.OS === 'android' ? PixelRatio.get() : 1);
const HITBOX = { width: FINGER_SIZE, height: FINGER_SIZE };

/** The invisible layer that marks the top of a level. */
export function ceilingOf(level: MapLevel): string {
  return `muster-level-${level}`;
}

/** The library takes paint and layout as one object, with camel-case keys. */
function styleOf({ paint, layout }: MapLayer): object {
  const entries = Object.entries({ ...paint, ...layout }).map(([key, value]) => [
    key.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase()),
    value,
  ]);
  return Object.fromEntries(entries);
}

export function MapboxSource({ id, level, data, layers, onPress }: MapSourceProps): ReactElement {
  const children = useMemo(
    () =>
      layers.map((layer, index) => {
        const Layer = LAYERS[layer.type] as ComponentType<object> as ComponentType<LayerProps>;
        const layerId = `${id}-${layer.type}-${index}`;
        return (
          <Layer
            key={layerId}
            id={layerId}
            belowLayerID={ceilingOf(level)}
            filter={layer.filter}
            minZoomLevel={layer.minzoom}
            maxZoomLevel={layer.maxzoom}
            style={styleOf(layer)}
          />
        );
      }),
    [id, level, layers],
  );

  return (
    <ShapeSource
      id={id}
      shape={data}
      hitbox={HITBOX}
      onPress={
        onPress &&
        (({ features, coordinates }) =>
          onPress(features, { lat: coordinates.latitude, lng: coordinates.longitude }))
      }
    >
      {children}
    </ShapeSource>
  );
}
