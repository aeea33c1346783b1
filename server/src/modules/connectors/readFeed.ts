import { isEventKind, makesHazards } from '@muster/domain/connectors/kinds';
import { limits } from '@muster/domain/limits';
import { noFields } from '@muster/domain/objectTypes/fields';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import { subHours } from 'date-fns/subHours';
import type { Context } from '../../context';
import { SourceError } from '../sources/faults';
import type { FeedReading } from '../sources/formats/feed';
import { findHome } from '../sources/home';
import type { Mapped, Mapping } from '../sources/item';
import type { Reader } from '../sources/reader';
import type { Page } from '../sources/source';
import { download, resolveLink, type Access } from './download';
import type { StoredConnector } from './queries';
import { unseal, withoutSecrets } from './secrets';

export interface Feed extends Mapped {
  cursor: string | null;
}

async function mappingOf(
  { db, clock }: Context,
  connector: StoredConnector,
  type?: ObjectType,
): Promise<Mapping> {
  const keptSince = subHours(clock.now(), connector.keepHours).toISOString();
  return {
    kind: connector.kind,
    fieldMap: connector.fieldMap,
    type: type ?? { name: connector.name, fields: noFields },
    isPublic: connector.visibility === 'public',
    isHazard: makesHazards(connector.kind, type),
    home: await findHome(db, connector.departmentId),
    keptSince: isEventKind(connector.kind) ? keptSince : undefined,
  };
}

async function downloadPages(
  reader: Reader,
  access: Access,
  reading: FeedReading,
  since: string | null,
): Promise<{ pages: Page[]; cursor: string | null }> {
  const budget = { bytes: limits.importBytes, deadline: AbortSignal.timeout(limits.pollTimeMs) };
  const addresses = new Set([await reader('firstPage', access.format, access.endpoint, since)]);
  const pages: Page[] = [];
  let cursor = since;
  let recordCount = 0;

  // Each page may add further addresses, which the loop then visits too.
  for (const url of addresses) {
    const { bytes, address } = await download(url, access, budget);
    const previous = pages.at(-1);
    const page = { url, bytes, isRepeat: previous !== undefined && bytes.equals(previous.bytes) };
    const outline = await reader('outlinePage', page, reading);
    const isStuck = page.isRepeat && outline.count > 0 && outline.next.length > 0;
    if (isStuck) throw new SourceError('paging_stuck');

    if (!page.isRepeat) pages.push(page);
    for (const link of outline.next) addresses.add(resolveLink(link, address));
    budget.bytes -= bytes.length;
    recordCount += outline.count;
    cursor = outline.cursor ?? cursor;
    if (recordCount > limits.importRecords) throw new SourceError('too_many_records');
    if (addresses.size > limits.pollPages) throw new SourceError('too_many_pages');
  }
  return { pages, cursor };
}

/** Downloads every page before any record is used, so a poll that fails midway changes nothing. */
export async function readFeed(
  context: Context,
  reader: Reader,
  connector: StoredConnector,
  type?: ObjectType,
): Promise<Feed> {
  const { settings, clock } = context;
  const { endpoint, format, fieldMap } = connector;
  const secrets = unseal(connector.sealedSecrets, settings.SECRET_KEY);
  const access = { endpoint, format, secrets, allowedHosts: settings.CONNECTOR_ALLOWED_HOSTS };
  const reading = { format, recordsPath: fieldMap.recordsPath, now: clock.now().getTime() };
  const mapping = await mappingOf(context, connector, type);
  try {
    const { pages, cursor } = await downloadPages(reader, access, reading, connector.cursor);
    return { ...(await reader('mapPages', pages, reading, mapping)), cursor };
  } catch (error) {
    if (!(error instanceof SourceError) || !error.fault.detail) throw error;
    throw new SourceError(error.fault.code, withoutSecrets(error.fault.detail, secrets));
  }
}
