import { videoSourceRecords, type VideoSource } from '@muster/domain/connectors/videoSource';
import sql from 'sql-template-tag';
import type { Transaction } from '../../../database/transaction';
import { publish, unpublish } from '../../feed/publish';
import { placeOf, staffTitleOf, type Item } from '../../sources/item';
import type { StoredConnector } from '../queries';
import { staffOf } from '../views';

function publishSources(
  tx: Transaction,
  connector: StoredConnector,
  sources: VideoSource[],
): Promise<void> {
  const audiences = staffOf(connector);
  const publications = sources.map((record) => ({ id: record.id, views: [{ audiences, record }] }));
  return publish(tx, videoSourceRecords, publications);
}

/** Returns the ids of those items that have a stream or a still. */
export async function saveVideoSources(
  tx: Transaction,
  connector: StoredConnector,
  items: { id: string; item: Item }[],
): Promise<string[]> {
  const kind = connector.kind === 'drone' ? 'drone' : 'camera';
  const sources = items.flatMap(({ id, item }): VideoSource[] =>
    item.video
      ? [
          {
            id,
            connectorId: connector.id,
            kind,
            name: staffTitleOf(item),
            ...placeOf(item),
            ...item.video,
          },
        ]
      : [],
  );
  if (sources.length === 0) return [];
  await tx.run(sql`
    insert into video_sources (id, connector_id, source)
    select (source ->> 'id')::uuid, ${connector.id}, source
    from json_array_elements(${JSON.stringify(sources)}) as source
    on conflict (id) do update set source = excluded.source
    where video_sources.source::text <> excluded.source::text`);
  await publishSources(tx, connector, sources);
  return sources.map(({ id }) => id);
}

export async function removeVideoSources(
  tx: Transaction,
  connectorId: string,
  keptIds: string[] = [],
): Promise<void> {
  const removed = await tx.all<{ id: string }>(sql`
    delete from video_sources where connector_id = ${connectorId} and id <> all(${keptIds})
    returning id`);
  await unpublish(
    tx,
    videoSourceRecords,
    removed.map(({ id }) => id),
  );
}

export async function republishVideoSources(
  tx: Transaction,
  connector: StoredConnector,
): Promise<void> {
  const rows = await tx.all<{ source: VideoSource }>(sql`
    select source from video_sources where connector_id = ${connector.id}`);
  await publishSources(
    tx,
    connector,
    rows.map(({ source }) => source),
  );
}
