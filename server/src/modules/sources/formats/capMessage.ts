import { circle } from '@turf/circle';
import type { SourceRecord } from '../source';
import { listOf, textOf, treeOf, type Tree } from './decode';
import { toFields } from './fields';
import { readPositions } from './georss';

// A circle of no radius marks a spot, and still has to be drawn.
const SMALLEST_RADIUS_KM = 0.01;

/** Exercises, tests and messages for named recipients are not ours to act on. */
export function isActual({ status, scope }: Tree): boolean {
  return textOf(status) === 'Actual' && textOf(scope) !== 'Private';
}

/** Each reference is "sender,identifier,sent". */
export function referencesOf({ references }: Tree): string[] {
  return textOf(references)
    .split(/\s+/)
    .flatMap((reference) => reference.split(',')[1] ?? []);
}

function circleToRings(text: string): unknown {
  const [lat = NaN, lng = NaN, radiusKm = 0] = text.split(/[\s,]+/).map(Number);
  if (Number.isNaN(lat + lng + radiusKm)) return [];
  return circle([lng, lat], Math.max(radiusKm, SMALLEST_RADIUS_KM)).geometry.coordinates;
}

function shapeOf(areas: Tree[]): unknown {
  const textsOf = (name: string): string[] =>
    areas.flatMap((area) => listOf(area[name]).map(textOf)).filter(Boolean);
  const polygons = [
    ...textsOf('polygon').map((text) => [readPositions(text)]),
    ...textsOf('circle').map(circleToRings),
  ];
  if (polygons.length > 1) return { type: 'MultiPolygon', coordinates: polygons };
  if (polygons.length === 1) return { type: 'Polygon', coordinates: polygons[0] };
  return areas[0]?.geometry ?? undefined;
}

/** A message repeats itself in each language, and may end the warning for part of its area. */
function infosInForce(message: Tree, now: number): Tree[] {
  const infos = listOf(message.info).map(treeOf);
  const languageOf = (info?: Tree): string => textOf(info?.language).slice(0, 2) || 'en';
  const language = infos.some((info) => languageOf(info) === 'en') ? 'en' : languageOf(infos[0]);
  const isOver = (info: Tree): boolean =>
    textOf(info.urgency) === 'Past' ||
    listOf(info.responseType).includes('AllClear') ||
    Date.parse(textOf(info.expires)) <= now;
  return infos.filter((info) => languageOf(info) === language && !isOver(info));
}

function lastExpiry(infos: Tree[]): string | null {
  return new Date(Math.max(...infos.map((info) => Date.parse(textOf(info.expires))))).toJSON();
}

/** Nothing for a message that cancels, or whose warning is over. */
export function toWarningRecord(message: Tree, now: number): SourceRecord | undefined {
  const infos = infosInForce(message, now);
  if (infos.length === 0 || !/^(Alert|Update)?$/.test(textOf(message.msgType))) return undefined;

  const areas = infos.flatMap((info) => listOf(info.area).map(treeOf));
  const joined = (trees: Tree[], name: string, separator = '; '): string =>
    [...new Set(trees.map((tree) => textOf(tree[name])).filter(Boolean))].join(separator);
  const area = joined(areas, 'areaDesc');
  const fields = toFields({
    id: textOf(message.identifier),
    event: joined(infos, 'event'),
    instruction: joined(infos, 'instruction', '\n\n') || joined(infos, 'headline'),
    description: joined(infos, 'description', '\n\n'),
    area,
    severity: joined(infos, 'severity'),
    urgency: joined(infos, 'urgency'),
    sender: joined(infos, 'senderName'),
    expires: lastExpiry(infos),
  });
  const isRestricted = textOf(message.scope) === 'Restricted';
  return {
    fields,
    shape: shapeOf(areas),
    warning: { replaces: referencesOf(message), area, isRestricted },
  };
}
