import { SourceError } from '../faults';
import type { Page, PageSource, SourceRecord } from '../source';
import { parameterOf, withParameters } from './address';
import { htmlToText, textOf, treeOf } from './decode';
import { toFields } from './fields';

const PAGE_SIZE = 40;

export function firstMastodonPage(endpoint: string, cursor: string | null): string {
  return withParameters(endpoint, { limit: PAGE_SIZE, ...(cursor && { min_id: cursor }) });
}

function toRecord(status: unknown): SourceRecord {
  const { id, created_at: posted, reblog } = treeOf(status);
  const { content, account, url } = treeOf(reblog ?? status);
  const author = `@${textOf(treeOf(account).acct)}`;
  return { fields: toFields({ id, text: htmlToText(textOf(content)), author, posted, url }) };
}

/** Ids are numbers too long for JavaScript, so a longer one is a later one. */
function laterId(a: string, b: string): string {
  return b.length > a.length || (b.length === a.length && b > a) ? b : a;
}

export function readMastodon(json: unknown, { url }: Page): PageSource {
  if (!Array.isArray(json)) throw new SourceError('wrong_format');
  const since = parameterOf(url, 'min_id') ?? '';
  const newest = json.map((status) => textOf(treeOf(status).id)).reduce(laterId, since);
  const hasMore = json.length >= PAGE_SIZE && newest !== since;
  return {
    records: json.map(toRecord),
    roles: { id: 'id', title: 'text', notes: 'text', time: 'posted' },
    cursor: newest || undefined,
    next: hasMore ? [withParameters(url, { min_id: newest })] : [],
  };
}
