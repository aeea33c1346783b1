import type { Field, PropValue } from '@muster/domain/objectTypes/fields';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { t } from '@/configs/translations';
import { formatNumber } from '@/utils/formatNumber';
import { formatDay } from '@/utils/formatTime';

const ISO_DAY = 'yyyy-MM-dd';

/** A date field's value as local midnight, so that it names the same day in every time zone. */
export function toDay(value: PropValue): Date | null {
  const day = parse(String(value), ISO_DAY, 0);
  return isValid(day) ? day : null;
}

export function fromDay(day: Date): string {
  return format(day, ISO_DAY);
}

/** A value that no longer fits its field, or has none, is shown as it is. */
export function formatProp(value: PropValue, field: Field | undefined): string {
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  // Without a unit, a number may be a year or a serial number, which take no separators.
  if (typeof value === 'number' && field?.unit) return `${formatNumber(value)} ${field.unit}`;
  const day = field?.format === 'date' && toDay(value);
  return day ? formatDay(day) : String(value ?? '');
}
