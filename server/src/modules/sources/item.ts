import type { SourceKind } from '@muster/domain/connectors/kinds';
import type { VideoSource } from '@muster/domain/connectors/videoSource';
import type { Geometry, LatLng } from '@muster/domain/geometry/schema';
import { anchorsOf } from '@muster/domain/map/anchors';
import type { Props } from '@muster/domain/objectTypes/fields';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import type { RowFault } from '@muster/domain/sources/faults';
import type { FieldMap } from '@muster/domain/sources/fieldMap';
import type { Preview } from '@muster/domain/sources/preview';
import type { OfficialWarning } from './source';

/** The EPSG code of plain latitude and longitude. */
export const WGS84 = 4326;

/** How to turn a source's records into items. */
export interface Mapping {
  kind: SourceKind;
  fieldMap: FieldMap;
  type: Pick<ObjectType, 'name' | 'fields'>;
  isPublic: boolean;
  isHazard: boolean;
  /** Where the organization is, if that is known. */
  home?: LatLng;
  /** An event feed shows only what happened after this. */
  keptSince?: string;
}

export interface Measurement {
  metric: string;
  unit: string;
  /** Oldest first. */
  readings: { value: number; at?: string }[];
}

/** A record, mapped and ready to save. */
export interface Item {
  row: number;
  /** What it is known by from one reading of the source to the next. */
  key: string;
  /** A digest of all that the source says about it. */
  content: string;
  title: string;
  /** Its own title, where that is kept from the public. For what only staff get, such as alerts. */
  staffTitle?: string;
  notes: string;
  geometry: Geometry;
  props: Props;
  time?: string;
  expiresAt?: string;
  heading?: number;
  video?: Pick<VideoSource, 'streamUrl' | 'imageUrl' | 'live'>;
  measurement?: Measurement;
  warning?: OfficialWarning;
}

/** An official warning that cannot be drawn. */
export type Notice = Pick<Item, 'key' | 'title'> & OfficialWarning;

export interface Mapped extends Pick<
  Preview,
  | 'fields'
  | 'fieldMap'
  | 'hasShapes'
  | 'recordPaths'
  | 'metrics'
  | 'lockedVideoCount'
  | 'tooOldCount'
  | 'endedCount'
  | 'fault'
> {
  /** The system that the items' shapes are still in. */
  epsg: number;
  looksLikeDegrees: boolean;
  /** The keys of `props` that this source fills, and those of them that the public may see. */
  propKeys: string[];
  publicProps: string[] | null;
  /** Packed lists of items, so that the server only ever parses a little at a time. */
  chunks: Uint8Array[];
  itemCount: number;
  refused: RowFault[];
  /** The keys of refused records, which the source does still list. */
  refusedKeys: string[];
  notices: Notice[];
}

export const nothingMapped: Mapped = {
  fields: [],
  fieldMap: {},
  hasShapes: false,
  recordPaths: [],
  metrics: [],
  lockedVideoCount: 0,
  tooOldCount: 0,
  endedCount: 0,
  fault: null,
  epsg: WGS84,
  looksLikeDegrees: false,
  propKeys: [],
  publicProps: null,
  chunks: [],
  itemCount: 0,
  refused: [],
  refusedKeys: [],
  notices: [],
};

export function staffTitleOf({ title, staffTitle }: Pick<Item, 'title' | 'staffTitle'>): string {
  return staffTitle ?? title;
}

/** Where the item's marker stands. */
export function placeOf({ geometry }: Item): LatLng {
  const [anchor] = anchorsOf(geometry);
  if (!anchor) throw new Error('An item has an empty shape.');
  return anchor;
}
