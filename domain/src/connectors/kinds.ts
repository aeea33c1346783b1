import { z } from 'zod';
import type { ObjectType } from '../objectTypes/objectType';
import type { FieldRole } from '../sources/fieldMap';

export const connectorKindSchema = z.enum([
  'cad_rms',
  'gis',
  'iot',
  'vehicle',
  'drone',
  'camera',
  'gunshot',
  'social',
  'other',
]);
export type ConnectorKind = z.infer<typeof connectorKindSchema>;

export const feedFormatSchema = z.enum([
  'json',
  'geojson',
  'csv',
  'arcgis',
  'socrata',
  'georss',
  'cap',
  'sensorthings',
  'mastodon',
]);
export type FeedFormat = z.infer<typeof feedFormatSchema>;

/** Its records are live positions rather than objects. */
export function isMovingKind(kind: ConnectorKind): kind is 'vehicle' | 'drone' {
  return kind === 'vehicle' || kind === 'drone';
}

/** Its records stay for a set time, whether or not the feed still lists them. */
export function isEventKind(kind: ConnectorKind): boolean {
  return kind === 'gunshot' || kind === 'social';
}

export function makesHazards(kind: ConnectorKind, type?: Pick<ObjectType, 'category'>): boolean {
  return kind === 'gunshot' || (type?.category === 'hazard' && !isMovingKind(kind));
}

export type SourceKind = ConnectorKind | 'file';

/** The roles that each kind of source has fields for, besides its location. */
export const rolesByKind: Record<SourceKind, FieldRole[]> = {
  file: ['title', 'notes', 'id'],
  cad_rms: ['title', 'notes', 'id', 'expires'],
  gis: ['title', 'notes', 'id', 'expires'],
  other: ['title', 'notes', 'id', 'expires'],
  gunshot: ['title', 'notes', 'id', 'time'],
  social: ['title', 'notes', 'id', 'time'],
  iot: ['title', 'id', 'value', 'metric', 'unit', 'time'],
  vehicle: ['title', 'id', 'heading', 'time'],
  drone: ['title', 'id', 'heading', 'time', 'streamUrl', 'imageUrl', 'live'],
  camera: ['title', 'id', 'streamUrl', 'imageUrl', 'live'],
};

interface Defaults {
  format: FeedFormat;
  pollSec: number;
  hazardMinutes: number | null;
  keepHours: number;
}

const DEFAULTS: Defaults = { format: 'json', pollSec: 60, hazardMinutes: null, keepHours: 24 };

const DEFAULTS_BY_KIND: Partial<Record<ConnectorKind, Partial<Defaults>>> = {
  cad_rms: { pollSec: 30 },
  gis: { format: 'arcgis', pollSec: 3600 },
  vehicle: { pollSec: 15 },
  drone: { pollSec: 15 },
  camera: { pollSec: 300 },
  gunshot: { pollSec: 15, hazardMinutes: 30 },
  social: { format: 'mastodon' },
};

export function defaultsByKind(kind: ConnectorKind): Defaults {
  return { ...DEFAULTS, ...DEFAULTS_BY_KIND[kind] };
}
