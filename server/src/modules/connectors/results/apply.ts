import { isEventKind, isMovingKind } from '@muster/domain/connectors/kinds';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import type { Transaction } from '../../../database/transaction';
import { removeConnectorPositions } from '../../positions/store';
import { recordReadings } from '../../sensors/recording';
import type { Item, Notice } from '../../sources/item';
import { listPresentRecords, type PresentRecord } from '../../sources/queries';
import type { StoredConnector } from '../queries';
import type { Feed } from '../readFeed';
import { dispatchersOf } from '../views';
import { alertDispatch, announceNotices, noticeKeyOf } from './alerts';
import { saveFeedPositions, subjectIdOf } from './moving';
import { hideRecords, isPastKeeping, saveFeedObjects } from './objects';
import { removeVideoSources, saveVideoSources } from './videos';

export interface Poll {
  connector: StoredConnector;
  type?: ObjectType;
  feed: Feed;
}

/** What a poll has come across so far. */
export interface Seen {
  keys: string[];
  videoIds: string[];
  notices: Notice[];
}

/** Makes of the items what the connector's kind stands for. Returns their video sources' ids. */
export async function applyItems(tx: Transaction, poll: Poll, items: Item[]): Promise<string[]> {
  const { connector, type } = poll;
  if (isMovingKind(connector.kind)) {
    await saveFeedPositions(tx, connector, connector.kind, items);
    const drones = items.map((item) => ({ id: subjectIdOf(connector.id, item.key), item }));
    return saveVideoSources(tx, connector, drones);
  }
  if (!type) throw new Error('A connector that makes objects has no type.');

  const saved = await saveFeedObjects(tx, { ...poll, type }, items);
  await alertDispatch(tx, connector, saved);
  if (connector.kind === 'iot') {
    await recordReadings(tx, saved, {
      connectorId: connector.id,
      threshold: connector.threshold,
      alertTo: connector.lastSyncAt ? dispatchersOf(connector) : [],
    });
  }
  return saveVideoSources(
    tx,
    connector,
    saved.map(({ objectId, item }) => ({ id: objectId, item })),
  );
}

/** Takes away what a complete poll no longer lists, and returns how many records remain. */
export async function removeMissing(
  tx: Transaction,
  { connector, feed }: Poll,
  seen: Seen,
): Promise<number> {
  const { id, kind } = connector;
  const listedKeys = [...seen.keys, ...feed.refusedKeys];
  await removeVideoSources(tx, id, seen.videoIds);
  if (isMovingKind(kind)) {
    await removeConnectorPositions(
      tx,
      id,
      listedKeys.map((key) => subjectIdOf(id, key)),
    );
    return seen.keys.length;
  }

  await announceNotices(tx, connector, seen.notices);
  const listed = new Set([...listedKeys, ...seen.notices.map(({ key }) => noticeKeyOf(key))]);
  const hasLeft = (record: PresentRecord): boolean =>
    isEventKind(kind) ? isPastKeeping(record, tx.now) : !listed.has(record.key);
  const present = await listPresentRecords(tx, id);
  const left = present.filter(hasLeft);
  await hideRecords(tx, id, left);
  return present.length - left.length;
}
