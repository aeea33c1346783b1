import { toPosition } from '@muster/domain/geometry/distance';
import type { Geometry, LatLng } from '@muster/domain/geometry/schema';
import { parseCoordinates } from '@muster/domain/map/coordinates';
import type { FieldMap } from '@muster/domain/sources/fieldMap';
import { wktToGeoJSON } from '@terraformer/wkt';
import { RowError } from '../faults';
import type { Cell, SourceRecord } from '../source';
import { toNumber } from './values';

const WKT = /^(?:SRID=(\d{1,6});)?((?:MULTI)?(?:POINT|LINESTRING|POLYGON)\s*[ZM]{0,2}\s*\(.*)$/is;
const DEGREES = String.raw`([-+]?\d{1,3}(?:\.\d+)?)°?`;
const BRACKETED_PAIR = new RegExp(String.raw`\(\s*${DEGREES}\s*,\s*${DEGREES}\s*\)$`);
const BARE_PAIR = /^([-+]?\d{1,3}\.\d+)\s*[, ]\s*([-+]?\d{1,3}\.\d+)$/;

export function isGeoJsonText(cell: Cell): boolean {
  return typeof cell === 'string' && cell.startsWith('{') && cell.includes('"coordinates"');
}

export function isShapeText(cell: Cell): boolean {
  return WKT.test(String(cell)) || isGeoJsonText(cell);
}

function parseWithHemispheres(text: string): LatLng | null {
  // Some programs write the degree sign as "d".
  return /[NS]/i.test(text) ? parseCoordinates(text.replace(/(?<=\d)d/gi, '°')) : null;
}

function parsePair(text: string): LatLng | null {
  const [, lat, lng] = BRACKETED_PAIR.exec(text) ?? BARE_PAIR.exec(text) ?? [];
  return lat ? { lat: Number(lat), lng: Number(lng) } : parseWithHemispheres(text);
}

/** Whole numbers alone are likelier an address, as "40 N 100 W" is. */
export function isPairText(cell: Cell): boolean {
  const text = String(cell);
  return /[.°]/.test(text) && parsePair(text) !== null;
}

/** PostGIS writes its system in front of WKT. */
export function systemNamedIn(cell: Cell | undefined): number | undefined {
  return Number(WKT.exec(String(cell))?.[1]) || undefined;
}

function toPoint(place: LatLng): Geometry {
  return { type: 'Point', coordinates: toPosition(place) };
}

function toCoordinate(cell: Cell): number | undefined {
  return toNumber(typeof cell === 'string' ? cell.replace(/°$/, '') : cell);
}

function readAxisCells(y: Cell, x: Cell): Geometry {
  const [lat, lng] = [toCoordinate(y), toCoordinate(x)];
  if (lat !== undefined && lng !== undefined) return toPoint({ lat, lng });
  const place = parseWithHemispheres(`${y} ${x}`);
  if (!place) throw new RowError('unreadable_location', `${y}, ${x}`);
  return toPoint(place);
}

function readLocationCell(text: string): unknown {
  try {
    if (isGeoJsonText(text)) return JSON.parse(text);
    const wkt = WKT.exec(text)?.[2];
    if (wkt) return wktToGeoJSON(wkt.toUpperCase());
  } catch {
    throw new RowError('unreadable_location', text);
  }
  const place = parsePair(text);
  if (!place) throw new RowError('unreadable_location', text);
  return toPoint(place);
}

function ownShape({ fields, shape }: SourceRecord, { location, lat, lng }: FieldMap): unknown {
  if (location) {
    const cell = fields.get(location);
    return cell === undefined ? undefined : readLocationCell(String(cell));
  }
  if (!lat || !lng) return shape;
  const [x, y] = [fields.get(lng), fields.get(lat)];
  if (x === undefined || y === undefined) return undefined;
  return readAxisCells(y, x);
}

/** A record's location as GeoJSON, not yet checked. Undefined when it has none. */
export function readLocation(record: SourceRecord, fieldMap: FieldMap): unknown {
  const { place } = fieldMap;
  const fallback = place ? toPoint(place) : undefined;
  return ownShape(record, fieldMap) ?? fallback;
}
