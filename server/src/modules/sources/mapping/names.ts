import type { SourceKind } from '@muster/domain/connectors/kinds';
import type { FieldRole } from '@muster/domain/sources/fieldMap';

/** "Asset ID", "asset_id" and "ASSETID" are one name. */
export function plainName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** A nested field goes by the last part of its path. */
export function leafName(name: string): string {
  return plainName(name.split(/\.(?=\w)/).at(-1) ?? name);
}

export function wordsOf(name: string): string[] {
  const spaced = name.replace(/([a-z])([A-Z])/g, '$1 $2');
  return spaced.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

export interface AxisWords {
  lat: string[];
  lng: string[];
}

export const DEGREE_WORDS: AxisWords = {
  lat: ['lat', 'latitude', 'latitud', 'latdd'],
  lng: ['lng', 'lon', 'long', 'longitude', 'longitud', 'londd', 'longdd'],
};

export const XY_WORDS: AxisWords = {
  lat: ['y', 'ycoord', 'ycoor', 'ycoordinate', 'pointy', 'northing'],
  lng: ['x', 'xcoord', 'xcoor', 'xcoordinate', 'pointx', 'easting'],
};

export const SHAPE_WORDS = ['wkt', 'geom', 'geometry', 'shape', 'location', 'point', 'coordinates'];

// More words than this make a sentence, such as a title above the header.
const MOST_WORDS = 4;

export function hasWord(name: string, wanted: string[]): boolean {
  const words = wordsOf(name);
  return words.length <= MOST_WORDS && words.some((word) => wanted.includes(word));
}

export function isDegreesName(name: string): boolean {
  return hasWord(name, [...DEGREE_WORDS.lat, ...DEGREE_WORDS.lng]);
}

export function isLocationName(name: string): boolean {
  return isDegreesName(name) || hasWord(name, [...XY_WORDS.lng, ...SHAPE_WORDS]);
}

const list = (names: string): string[] => names.split(' ');

/** The usual names for each role, the likeliest first. */
export const USUAL_NAMES: Partial<Record<FieldRole, string[]>> = {
  title: list(
    'title name nombre label headline facilityname stationname sitename locationname fname callsign calltype incidenttype offense event',
  ),
  notes: list('notes note notas description comments comment remarks summary text'),
  time: list(
    'time timestamp datetime recordedat observedat detectedat at createdat published updatedat modifieddt lastupdate',
  ),
  expires: list('expires expiresat expiry expiration enddate endtime endsat ends'),
  value: list('value result reading measurement'),
  metric: list('metric parameter parametername parametercode observedproperty'),
  unit: list('unit units unitofmeasure uom'),
  heading: list('heading bearing course'),
  streamUrl: list('streamurl streamingvideourl videourl hlsurl hls stream'),
  imageUrl: list('imageurl currentimageurl snapshoturl snapshot image'),
  live: list('live inservice online active'),
};

/** A feed's events often have nothing better to go by than their sort. */
export const EVENT_TITLE_NAMES = list('type eventtype nature');

/** Numbers that each export hands out anew, so another file uses them for other things. */
export const ROW_NUMBER_NAMES = list('objectid fid oid index');

const RECORD_ID_NAMES = list(
  'globalid guid uuid assetid assetnum assetnumber facilityid featureid id incidentnumber incidentid callnumber callid eventid cameraid rowid',
);
const UNIT_ID_NAMES = list('vehicleid droneid unitid uid id callsign unit label name');
const SENSOR_ID_NAMES = list(
  'sensorid stationid siteid monitoringlocationid timeseriesid sensor station id name',
);

export function idNamesFor(kind: SourceKind, typeName: string): string[] {
  if (kind === 'iot') return SENSOR_ID_NAMES;
  if (kind === 'vehicle' || kind === 'drone') return [...UNIT_ID_NAMES, ...ROW_NUMBER_NAMES];
  const afterType = ['id', 'number', 'no'].map((suffix) => plainName(typeName) + suffix);
  // In a dispatch feed, a unit is who responds rather than what the record is.
  const ofAssets = kind === 'file' || kind === 'gis' ? ['unitid'] : [];
  return [...afterType, ...RECORD_ID_NAMES, ...ofAssets, ...ROW_NUMBER_NAMES];
}
