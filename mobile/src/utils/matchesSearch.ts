import { isFoundBy } from '@muster/domain/map/search';

/** Whether every word that was typed is found in one of the texts, whatever its case and accents. */
export function matchesSearch(search: string, ...texts: string[]): boolean {
  return search.trim() === '' || isFoundBy(search, texts.join(' '));
}
