import type { Geometry, LatLng } from '@muster/domain/geometry/schema';
import type { Viewport } from '@muster/domain/map/viewport';
import type { ProviderStyle } from '@/device/map/types';
import type { StoreDefinition } from '@/store/stores';

export const layerGroups = ['hazards', 'people', 'vehicles', 'drones', 'sensors'] as const;
export type LayerGroup = (typeof layerGroups)[number];

/** `automatic` is the street map or the dark one, as the app's theme is. */
export type BaseMapChoice = 'automatic' | ProviderStyle | 'organization';

export interface LayerChoices {
  baseMap: BaseMapChoice;
  /** Layer groups, and the ids of types, departments and connectors. What is new starts shown. */
  hidden: string[];
}

export const layersStore: StoreDefinition<LayerChoices> = {
  name: 'mapLayers',
  keep: 'user',
  initial: { baseMap: 'automatic', hidden: [] },
};

export const baseMapStore: StoreDefinition<{ hasFailed: boolean }> = {
  name: 'baseMap',
  keep: 'memory',
  initial: { hasFailed: false },
};

/** What the home map shows, as of its last rest. */
export const viewportStore: StoreDefinition<{ viewport: Viewport | null }> = {
  name: 'mapViewport',
  keep: 'memory',
  initial: { viewport: null },
};

export interface RecordSelection {
  kind: 'object' | 'incident' | 'position';
  id: string;
}
export type Selection = RecordSelection | { kind: 'place'; place: LatLng };

export interface Focus {
  /** What the sheet shows. */
  selection: Selection | null;
  /** What the home map has been asked to bring into view, until it has. */
  destination: Geometry | null;
}

export const focusStore: StoreDefinition<Focus> = {
  name: 'mapFocus',
  keep: 'memory',
  initial: { selection: null, destination: null },
};
