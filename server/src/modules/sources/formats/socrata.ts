import { SourceError } from '../faults';
import type { Page, PageSource } from '../source';
import { parameterOf, withDefaults, withParameters } from './address';
import { treeOf } from './decode';
import { toFields } from './fields';

const PAGE_SIZE = 1000;

/** An address with a `$limit` of its own asks for just those rows, so it is not paged. */
export function firstSocrataPage(endpoint: string): string {
  if (parameterOf(endpoint, '$limit') || parameterOf(endpoint, '$query')) return endpoint;
  return withDefaults(endpoint, { $limit: PAGE_SIZE, $offset: 0, $order: ':id' });
}

export function readSocrata(json: unknown, { url }: Page): PageSource {
  if (!Array.isArray(json)) throw new SourceError('wrong_format');
  const records = json.map((row) => {
    const own = Object.entries(treeOf(row)).filter(([name]) => !name.startsWith(':@computed'));
    return { fields: toFields(Object.fromEntries(own)) };
  });

  const offset = parameterOf(url, '$offset');
  if (offset === null || records.length < PAGE_SIZE) return { records };
  return { records, next: [withParameters(url, { $offset: Number(offset) + records.length })] };
}
