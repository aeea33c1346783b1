import type { BaseMap } from '../organizations/organization';

/** A tile's address, with `{z}`, `{x}` and `{y}` to fill in. ArcGIS puts the row first. */
export function tileTemplateOf({ kind, url }: Pick<BaseMap, 'kind' | 'url'>): string {
  if (kind === 'xyz' || url.includes('{z}')) return url;
  const queryStart = url.includes('?') ? url.indexOf('?') : url.length;
  const service = url.slice(0, queryStart).replace(/\/$/, '');
  return `${service}/tile/{z}/{y}/{x}${url.slice(queryStart)}`;
}
