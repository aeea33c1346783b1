import { toLatLng } from '@muster/domain/geometry/distance';
import type { LatLng, Position } from '@muster/domain/geometry/schema';
import type { Camera } from '@muster/domain/map/viewport';
import { act, waitFor } from '@testing-library/react-native';
import type { Feature, Point } from 'geojson';
import type { BaseStyle, MapAdapter, MapSourceProps } from '@/device/map/types';
import type { Marker } from '@/modules/map/drawing/marker';
import { createRecorder, type MountedMap } from './recorder';

type DrawnMarker = Omit<Marker, 'color'>;
type DrawnCluster = LatLng & { count: number };

/** Its controls work on the map that was mounted last, as that one lies on top. */
export interface TestMap extends MapAdapter {
  camera: () => Camera;
  baseStyle: () => BaseStyle;
  features: (sourceId: string) => Feature[];
  markers: () => DrawnMarker[];
  /** The markers' titles, in order. */
  titles: () => string[];
  clusters: () => DrawnCluster[];
  moveCamera: (camera: Partial<Camera>) => Promise<void>;
  /** Taps bare ground. */
  tap: (place: LatLng) => Promise<void>;
  longPress: (place: LatLng) => Promise<void>;
  /** Waits until the marker is drawn. */
  tapMarker: (title: string) => Promise<void>;
  tapFeature: (isWanted: (feature: Feature) => boolean) => Promise<void>;
  failStyle: () => Promise<void>;
}

function featuresOf({ data }: MapSourceProps): Feature[] {
  if (data.type === 'FeatureCollection') return data.features;
  return [data.type === 'Feature' ? data : { type: 'Feature', geometry: data, properties: {} }];
}

function placeOf({ geometry }: Feature): LatLng {
  return toLatLng((geometry as Point).coordinates.flat(3) as Position);
}

export function createTestMap(): TestMap {
  const { View, Source, mounted } = createRecorder();

  function top(): MountedMap {
    const map = mounted.at(-1);
    if (!map) throw new Error('No map is on the screen.');
    return map;
  }

  function sources(): MapSourceProps[] {
    return [...(mounted.at(-1)?.sources ?? [])].filter(({ id }) => !id.endsWith('-text'));
  }

  function drawnWith<Drawn>(property: string): Drawn[] {
    return sources()
      .flatMap(featuresOf)
      .filter(({ properties }) => properties?.[property] !== undefined)
      .map((feature) => ({ ...feature.properties, ...placeOf(feature) }) as Drawn);
  }

  async function tapFeature(isWanted: (feature: Feature) => boolean): Promise<void> {
    const { onPress, feature } = await waitFor(() => {
      for (const source of sources()) {
        const found = featuresOf(source).find(isWanted);
        if (found) return { onPress: source.onPress, feature: found };
      }
      throw new Error('The map does not draw that.');
    });
    const place = placeOf(feature);
    await act(async () => (onPress ? onPress([feature], place) : top().props.onPress(place)));
  }

  const markers = (): DrawnMarker[] => drawnWith('icon');
  return {
    isAvailable: true,
    View,
    Source,
    camera: () => top().camera,
    baseStyle: () => top().props.baseStyle,
    features: (sourceId) =>
      sources()
        .filter(({ id }) => id === sourceId)
        .flatMap(featuresOf),
    markers,
    titles: () =>
      markers()
        .map(({ title }) => title)
        .sort(),
    clusters: () => drawnWith('count'),
    moveCamera: (change) => act(async () => top().moveTo({ ...top().camera, ...change })),
    tap: (place) => act(async () => top().props.onPress(place)),
    longPress: (place) => act(async () => top().props.onLongPress(place)),
    tapMarker: (title) => tapFeature(({ properties }) => properties?.title === title),
    tapFeature,
    failStyle: () => act(async () => top().props.onStyleFailed()),
  };
}
