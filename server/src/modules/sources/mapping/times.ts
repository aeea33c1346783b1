import { TZDate } from '@date-fns/tz';
import type { FieldMap } from '@muster/domain/sources/fieldMap';
import { SECOND_MS } from '@muster/domain/time';
import { RowError, SourceError } from '../faults';
import type { Cell } from '../source';

const EPOCH_SECONDS = /^\d{9,10}(\.\d+)?$/;
const EPOCH_MS = /^\d{12,13}$/;
const HAS_ZONE = /:\d\d(\.\d+)? ?(Z|UTC?|GMT|[ECMP][SD]T|[+-]\d\d(:?\d\d)?)$/i;
const YEAR_FIRST = /^(\d{4})[-/](\d\d?)[-/](\d\d?)(?:[T ](.+))?$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)(?:,? (.+))?$/;
const CLOCK = /^(\d\d?):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)? ?([ap]m)?$/i;
// Many systems write "never" as the end of the year 9999, which west of Greenwich cannot be stored.
const LATEST_MS = Date.parse('9999-12-31T23:59:59Z');

/** A day past the 12th shows the order. Without one, only the admin can tell. */
export function findDateOrder(cells: Cell[]): FieldMap['dateOrder'] {
  for (const cell of cells) {
    const [, first, second] = YEAR_LAST.exec(String(cell)) ?? [];
    if (Number(first) > 12) return 'day_first';
    if (Number(second) > 12) return 'month_first';
  }
  return undefined;
}

function withYearFirst(text: string, { dateOrder }: FieldMap): string {
  const [, first, second, year, clock = '0:00'] = YEAR_LAST.exec(text) ?? [];
  if (!year) return text;
  if (!dateOrder) throw new SourceError('needs_date_order', text);
  const [month, day] = dateOrder === 'month_first' ? [first, second] : [second, first];
  return `${year.padStart(4, '20')}/${month}/${day} ${clock}`;
}

function readLocalTime(text: string, written: Cell, { timeZone }: FieldMap): number {
  const [, year, month, day, clock = '0:00'] = YEAR_FIRST.exec(text) ?? [];
  const [, hours, minutes, seconds = 0, half] = CLOCK.exec(clock) ?? [];
  if (!year || !hours) return NaN;
  if (!timeZone) throw new SourceError('needs_time_zone', written);

  const hour = half ? (Number(hours) % 12) + (/pm/i.test(half) ? 12 : 0) : Number(hours);
  const monthIndex = Number(month) - 1;
  const date = new TZDate(Number(year), monthIndex, Number(day), timeZone);
  if (date.getMonth() !== monthIndex) return NaN;
  return date.setHours(hour, Number(minutes), Number(seconds));
}

function toEpochMs(cell: Cell, fieldMap: FieldMap): number {
  const text = withYearFirst(String(cell), fieldMap);
  if (EPOCH_SECONDS.test(text)) return Number(text) * SECOND_MS;
  if (EPOCH_MS.test(text)) return Number(text);
  return HAS_ZONE.test(text) ? Date.parse(text) : readLocalTime(text, cell, fieldMap);
}

export function readTime(cell: Cell | undefined, fieldMap: FieldMap): string | undefined {
  if (cell === undefined) return undefined;
  const ms = toEpochMs(cell, fieldMap);
  if (Number.isNaN(ms)) throw new RowError('unreadable_time', cell);
  return new Date(Math.min(ms, LATEST_MS)).toISOString();
}
