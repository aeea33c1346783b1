import { positionsOf, type LatLng } from '../geometry/schema';
import type { MapObject } from '../objects/mapObject';
import type { ObjectType } from '../objectTypes/objectType';

export const MOST_RESULTS = 100;

/** Without case, accents or hyphens, so that "h12" finds "H-12". */
function folded(text: string): string {
  const hasAccents = /[^ -~\s]/.test(text);
  return (hasAccents ? text.normalize('NFD') : text).toLowerCase().replace(/[\u0300-\u036f-]/g, '');
}

function wordsOf(text: string): string[] {
  return folded(text).split(/\s+/).filter(Boolean);
}

export function isFoundBy(typed: string, text: string): boolean {
  const words = wordsOf(typed);
  return words.length > 0 && words.every((word) => folded(text).includes(word));
}

interface Searchable {
  title: string;
  everything: string;
}

// A record is replaced whenever it changes, so its text is folded only once.
const searchables = new WeakMap<MapObject, Searchable>();

function searchableOf(object: MapObject): Searchable {
  const known = searchables.get(object);
  if (known) return known;
  const values = Object.values(object.props).filter((value) => typeof value !== 'boolean');
  const searchable = {
    title: folded(object.title),
    everything: folded(`${object.title} ${object.notes} ${values.join(' ')}`),
  };
  searchables.set(object, searchable);
  return searchable;
}

/** Does ahead of time the work that would make a first search slower than the rest. */
export function prepareForSearch(objects: readonly MapObject[]): void {
  objects.forEach(searchableOf);
}

interface Match<Found> {
  object: Found;
  /** 0 for the very title, 1 for words of the title, 2 for words elsewhere. */
  rank: number;
  /** Only for ordering. */
  remoteness: number;
}

function byMerit(a: Match<unknown>, b: Match<unknown>): number {
  return a.rank - b.rank || a.remoteness - b.remoteness;
}

function hasAll(text: string, words: string[]): boolean {
  return words.every((word) => text.includes(word));
}

export interface Search {
  text: string;
  types: readonly Pick<ObjectType, 'id' | 'name'>[];
  from: LatLng;
}

/** Objects with every word in their title, type, notes or fields: titles first, then the nearest. */
export function searchObjects<Found extends MapObject>(
  objects: readonly Found[],
  { text, types, from }: Search,
): Found[] {
  const words = wordsOf(text);
  if (words.length === 0) return [];
  const wordsBeyondType = new Map(
    types.map(({ id, name }) => [id, words.filter((word) => !folded(name).includes(word))]),
  );

  const phrase = words.join(' ');
  const eastScale = Math.cos((from.lat * Math.PI) / 180);

  function rankOf(title: string): number {
    if (title === phrase) return 0;
    return hasAll(title, words) ? 1 : 2;
  }

  function remotenessOf({ geometry }: Found): number {
    const corner = positionsOf(geometry)[0] ?? [0, 0];
    return Math.hypot((corner[0] - from.lng) * eastScale, corner[1] - from.lat);
  }

  // One letter can match every object, and sorting them all would stall the keyboard.
  let best: Match<Found>[] = [];
  let worstKept: Match<Found> | undefined;
  for (const object of objects) {
    const { title, everything } = searchableOf(object);
    const wanted = wordsBeyondType.get(object.typeId) ?? words;
    if (!hasAll(everything, wanted)) continue;

    const match = { object, rank: rankOf(title), remoteness: remotenessOf(object) };
    if (!worstKept || byMerit(match, worstKept) < 0) best.push(match);
    if (best.length === 2 * MOST_RESULTS) {
      best = best.sort(byMerit).slice(0, MOST_RESULTS);
      worstKept = best.at(-1);
    }
  }
  return best
    .sort(byMerit)
    .slice(0, MOST_RESULTS)
    .map(({ object }) => object);
}
