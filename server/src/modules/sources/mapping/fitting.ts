import type { Field } from '@muster/domain/objectTypes/fields';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { Cell, Source } from '../source';
import { cellsOf } from './guess';
import { findDateOrder } from './times';
import { toBoolean, toNumber } from './values';

/** Undefined for a value that does not plainly fit. */
export type Fitter = (cell: Cell) => Cell | undefined;

const THOUSANDS = /^-?[1-9]\d{0,2},\d{3}$/;
const MIDNIGHT = /[T ]0?0:00(:00(\.0+)?)?(Z|\+00)?$/;
const SURE_DAY_FORMATS = ['yyyy M d', 'd MMMM yyyy', 'MMMM d yyyy'];
const ORDERED_DAY_FORMATS = { month_first: 'M d yyyy', day_first: 'd M yyyy' };

function dayFitter(cells: Cell[]): Fitter {
  const order = findDateOrder(cells);
  const formats = order ? [...SURE_DAY_FORMATS, ORDERED_DAY_FORMATS[order]] : SURE_DAY_FORMATS;
  return (cell) => {
    const text = String(cell)
      .replace(MIDNIGHT, '')
      .replace(/[-/., ]+/g, ' ');
    // A year of two digits could be of any century.
    const day = formats
      .map((each) => parse(text, each, 0))
      .find((date) => isValid(date) && date.getFullYear() > 999);
    return day && format(day, 'yyyy-MM-dd');
  };
}

/** Turns the values of one of the source's columns into those of one of the type's fields. */
export function fitterFor(field: Field, source: Source, column: string): Fitter {
  if (field.type === 'boolean') return toBoolean;
  if (field.type !== 'string') {
    const isGrouped = (cell: Cell): boolean =>
      !!source.hasDecimalPoints && THOUSANDS.test(String(cell));
    return (cell) => toNumber(isGrouped(cell) ? String(cell).replace(',', '') : cell);
  }
  if (field.format === 'date') return dayFitter(cellsOf(source, column));
  return (cell) =>
    field.enum?.find((choice) => choice.toLowerCase() === String(cell).toLowerCase()) ??
    String(cell);
}
