import { toPosition } from '@muster/domain/geometry/distance';
import type { FieldMap } from '@muster/domain/sources/fieldMap';
import { wktToGeoJSON } from '@terraformer/wkt';
import { RowError } from '../faults';
import type { Cell, SourceRecord } from '../source';
import { toNumber } from './values';

const WKT = /^(?:SRID=(\d{1,6});)?((?:MULTI)?(?:POINT|LINESTRING|POLYGON)\s*[ZM]{0,2}\s*\(.*)$/is;
const DEGREES = String.raw`([-+]?\d{1,3}(?:\.\d+)?)°?`;
const BRACKETED_PAIR = new RegExp(String.raw`\(\s*${DEGREES}\s*,\s*${DEGREES}\s*\)$`);
const BARE_PAIR = /^([-+]?\d{1,3}\.\d+)\s*[, ]\s*([-+]?\d{1,3}\.\d+)$/;
const WITH_HEMISPHERE = /^([\d.]+)[°d]? ?(?:([\d.]+)['′] ?)?(?:([\d.]+)["″] ?)?([NSEW])$/i;

export function isGeoJsonText(cell: Cell): boolean {
  return typeof cell === 'string' && cell.startsWith('{') && cell.includes('"coordinates"');
}

export function isShapeText(cell: Cell): boolean {
  return WKT.test(String(cell)) || isGeoJsonText(cell);
}

export function isPairText(cell: Cell): boolean {
  const text = String(cell);
  return text.includes('.') && (BRACKETED_PAIR.test(text) || BARE_PAIR.test(text));
}

/** PostGIS writes its system in front of WKT. */
export function systemNamedIn(cell: Cell | undefined): number | undefined {
  return Number(WKT.exec(String(cell))?.[1]) || undefined;
}

function readCoordinate(cell: Cell): number {
  const plain = toNumber(typeof cell === 'string' ? cell.replace(/°$/, '') : cell);
  if (plain !== undefined) return plain;
  const [, degrees, minutes = 0, seconds = 0, side = ''] = WITH_HEMISPHERE.exec(String(cell)) ?? [];
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (Number.isNaN(size)) throw new RowError('unreadable_location', cell);
  return /[SW]/i.test(side) ? -size : size;
}

function readLocationCell(text: string): unknown {
  try {
    if (isGeoJsonText(text)) return JSON.parse(text);
    const wkt = WKT.exec(text)?.[2];
    if (wkt) return wktToGeoJSON(wkt.toUpperCase());
  } catch {
    throw new RowError('unreadable_location', text);
  }
  const [, lat, lng] = BRACKETED_PAIR.exec(text) ?? BARE_PAIR.exec(text) ?? [];
  if (!lat) throw new RowError('unreadable_location', text);
  return { type: 'Point', coordinates: [Number(lng), Number(lat)] };
}

function ownShape({ fields, shape }: SourceRecord, { location, lat, lng }: FieldMap): unknown {
  if (location) {
    const cell = fields.get(location);
    return cell === undefined ? undefined : readLocationCell(String(cell));
  }
  if (!lat || !lng) return shape;
  const [x, y] = [fields.get(lng), fields.get(lat)];
  if (x === undefined || y === undefined) return undefined;
  return { type: 'Point', coordinates: [readCoordinate(x), readCoordinate(y)] };
}

/** A record's location as GeoJSON, not yet checked. Undefined when it has none. */
export function readLocation(record: SourceRecord, fieldMap: FieldMap): unknown {
  const { place } = fieldMap;
  const fallback = place ? { type: 'Point', coordinates: toPosition(place) } : undefined;
  return ownShape(record, fieldMap) ?? fallback;
}
