import { bearingBetween, compassPointOf, nearestTo } from '@muster/domain/geometry/distance';
import type { Geometry, LatLng } from '@muster/domain/geometry/schema';
import { t } from '@/configs/translations';
import type { Units } from '@/store/preferences';
import { formatNumber } from './formatNumber';

const METRES_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;
const SQUARE_FEET_PER_ACRE = 43_560;

/** The unit that distances are typed in. */
export const METRES_PER_UNIT = { metric: 1, imperial: METRES_PER_FOOT };

/** Keeps a number and its unit on one line. */
const NO_BREAK_SPACE = '\u00a0';

function inSmallUnit(amount: number, unit: string): string {
  return formatNumber(amount, 0) + NO_BREAK_SPACE + unit;
}

function inLargeUnit(amount: number, unit: string): string {
  return formatNumber(amount, amount < 10 ? 2 : 1) + NO_BREAK_SPACE + unit;
}

export function formatDistance(metres: number, units: Units): string {
  if (units === 'metric') {
    return Math.round(metres) < 1000 ? inSmallUnit(metres, 'm') : inLargeUnit(metres / 1000, 'km');
  }
  const feet = metres / METRES_PER_FOOT;
  return feet < FEET_PER_MILE ? inSmallUnit(feet, 'ft') : inLargeUnit(feet / FEET_PER_MILE, 'mi');
}

export function formatArea(squareMetres: number, units: Units): string {
  if (units === 'metric') {
    return squareMetres < 100_000
      ? inSmallUnit(squareMetres, 'm²')
      : inLargeUnit(squareMetres / 1_000_000, 'km²');
  }
  const squareFeet = squareMetres / METRES_PER_FOOT ** 2;
  return squareFeet < SQUARE_FEET_PER_ACRE
    ? inSmallUnit(squareFeet, 'ft²')
    : inLargeUnit(squareFeet / SQUARE_FEET_PER_ACRE, 'ac');
}

/** "140 m northwest" */
export function formatWayTo(from: LatLng, geometry: Geometry, units: Units): string {
  const { spot, distanceM } = nearestTo(from, geometry);
  if (distanceM < 1) return t('compass.here');
  const direction = t(`compass.${compassPointOf(bearingBetween(from, spot))}`);
  return t('compass.way', { distance: formatDistance(distanceM, units), direction });
}
