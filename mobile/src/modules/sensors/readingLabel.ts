import type { Sensor } from '@muster/domain/sensors/sensor';
import { formatNumber } from '@/utils/formatNumber';

const SIGNIFICANT_DIGITS = 6;

/** "22.9 ft", for a sensor's marker and its sheet. */
export function readingLabel({ value, unit }: Pick<Sensor, 'value' | 'unit'>): string {
  return `${formatNumber(Number(value.toPrecision(SIGNIFICANT_DIGITS)))} ${unit}`.trim();
}
