import type { Position } from '@muster/domain/geometry/schema';

// Cedar Bend is made up. It lies over Lincoln, Nebraska, whose streets also form a grid.
const CENTRE = { lat: 40.8112, lng: -96.6998 };
export const BLOCK_M = 118;

const METRES_PER_DEGREE = 111_195;

/** Blocks east and north of the town's centre, as a position. Whole numbers are crossroads. */
export function atBlock(east: number, north: number): Position {
  const lat = CENTRE.lat + (north * BLOCK_M) / METRES_PER_DEGREE;
  const lng =
    CENTRE.lng + (east * BLOCK_M) / METRES_PER_DEGREE / Math.cos((CENTRE.lat * Math.PI) / 180);
  return [Number(lng.toFixed(6)), Number(lat.toFixed(6))];
}

/** The town reaches this many blocks from its centre. */
export const REACH = 24;

const STREETS =
  'Mill Market Cedar Walnut Depot Orchard Prairie Union Chapel Linden Harvest Foundry Willow Garden Quarry Summit Boundary Aspen Hickory Ridge Clover Lantern Alder Pioneer County Levee Cooper Sorrel Anchor Birch Wharf Heron Laurel Meadow Ferry Sumac Granary Juniper Wagon Bluff Cotton Maple Tanner Spring Locust Bridge Canal Water Elm'.split(
    ' ',
  );

/** Streets run from west to east. */
export function streetName(north: number): string {
  return `${STREETS.at(north % STREETS.length)} Street`;
}

const ORDINALS = new Intl.PluralRules('en', { type: 'ordinal' });
const SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = { one: 'st', two: 'nd', few: 'rd' };

/** Avenues run from south to north, and are numbered from the west. */
export function avenueName(east: number): string {
  const number = east + REACH + 1;
  return `${number}${SUFFIXES[ORDINALS.select(number)] ?? 'th'} Avenue`;
}

/** From 0 up to 1. It looks random, and is the same on every run. */
export function chanceAt(east: number, north: number): number {
  return Math.abs(Math.sin(east * 12.99 + north * 78.23 + 1) * 43_758.5) % 1;
}

/** How many blocks north of the centre the river runs. */
export function riverAt(east: number): number {
  return -15.5 + 0.05 * east + Math.sin(east / 4);
}
