import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { LatLng } from '@muster/domain/geometry/schema';
import type { Camera } from '@muster/domain/map/viewport';
import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { ComponentType, ReactNode, Ref } from 'react';

/** From the bottom up. A source is drawn on its level, whenever it is mounted. */
export const mapLevels = [
  'zones',
  'shapes',
  'objects',
  // Text lies under the markers that matter most, and so never hides one.
  'text',
  'units',
  'hazards',
  'incidents',
  'selection',
  'me',
  'tools',
] as const;
export type MapLevel = (typeof mapLevels)[number];

type Unbound<Layer> = Omit<Layer, 'id' | 'source'>;

/** A layer in the part of the style specification that Mapbox and MapLibre share. */
export type MapLayer =
  | Unbound<CircleLayerSpecification>
  | Unbound<FillLayerSpecification>
  | Unbound<LineLayerSpecification>
  | Unbound<SymbolLayerSpecification>;

export type ProviderStyle = 'street' | 'dark' | 'satellite';
export type BaseStyle = ProviderStyle | StyleSpecification;

export interface MapImage {
  /** A bundled asset, or an address. */
  image: number | { uri: string };
  /** Pixels to a point. */
  scale: number;
  /** A signed distance field, which a layer can colour. */
  sdf?: boolean;
}

export interface MapViewHandle {
  moveTo: (camera: Camera, durationMs: number) => void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  /** Where a newly made view starts. Changing it moves nothing. */
  initialCamera: Camera;
  baseStyle: BaseStyle;
  images: Record<string, MapImage>;
  interactive: boolean;
  /** Where the provider's logo and attribution stand, clear of the app's controls. */
  creditsAt: { left: number; bottom: number };
  /** Called all through a movement. */
  onMove: (camera: Camera) => void;
  /** A tap that no source took. */
  onPress: (place: LatLng) => void;
  onLongPress: (place: LatLng) => void;
  /** Nothing can be drawn on a style that did not load. Missing tiles are not reported. */
  onStyleFailed: () => void;
  children: ReactNode;
}

export interface MapSourceProps {
  id: string;
  level: MapLevel;
  data: FeatureCollection | Feature | Geometry;
  layers: MapLayer[];
  /** Gets the features under the finger, if this is the highest source that has any. */
  onPress?: (features: Feature[], place: LatLng) => void;
}

export interface MapAdapter {
  /** False in a build that has no access token. */
  isAvailable: boolean;
  View: ComponentType<MapViewProps>;
  Source: ComponentType<MapSourceProps>;
}
