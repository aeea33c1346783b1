import type { FieldMap } from '@muster/domain/sources/fieldMap';
import type { Cell } from '../source';
import { isPairText, isShapeText } from './location';
import {
  DEGREE_WORDS,
  hasWord,
  plainName,
  SHAPE_WORDS,
  wordsOf,
  XY_WORDS,
  type AxisWords,
} from './names';

type LocationFields = Pick<FieldMap, 'lat' | 'lng' | 'location'>;

/** The first few values of each field. */
export type Examples = Map<string, Cell[]>;

/** Pairs whose names differ only in the axis, as "gps_lat" and "gps_lon" do. */
function axisPairs(names: string[], words: AxisWords): LocationFields[] {
  const restOf = (name: string): string =>
    wordsOf(name)
      .filter((word) => ![...words.lat, ...words.lng, 'x', 'y'].includes(word))
      .join();
  const lngs = names.filter((name) => hasWord(name, words.lng));
  const pairs = names
    .filter((name) => hasWord(name, words.lat))
    .map((lat) => ({ lat, lng: lngs.find((lng) => lng !== lat && restOf(lng) === restOf(lat)) }))
    .filter(({ lng }) => lng);
  const plain = pairs.filter(({ lat }) => words.lat.includes(plainName(lat)));
  return plain.length > 0 ? plain : pairs;
}

function fieldsHolding(examples: Examples, isLocation: (cell: Cell) => boolean): LocationFields[] {
  const names = [...examples].filter(([, cells]) => cells.some(isLocation)).map(([name]) => name);
  const named = names.filter((name) => hasWord(name, SHAPE_WORDS));
  const filled = names.filter((name) => examples.get(name)?.every(isLocation));
  return (named.length > 0 ? named : filled).map((location) => ({ location }));
}

/** One way to locate the records; or several, equally likely, among which the admin must choose. */
export function guessLocation(examples: Examples, isProjected: boolean): LocationFields[] {
  const names = [...examples.keys()];
  const xy = axisPairs(names, XY_WORDS);
  const ways = [
    isProjected ? xy : [],
    fieldsHolding(examples, isShapeText),
    axisPairs(names, DEGREE_WORDS),
    fieldsHolding(examples, isPairText),
    xy,
  ];
  return ways.find((candidates) => candidates.length === 1) ?? ways.flat();
}
