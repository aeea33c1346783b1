import { isEventKind, makesHazards } from '@muster/domain/connectors/kinds';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { orderedId } from '../../../database/orderedId';
import type { Transaction } from '../../../database/transaction';
import { inChunks } from '../../../inChunks';
import { lockObjects } from '../../objects/queries';
import { removeObjects } from '../../objects/store';
import { withSensorProps } from '../../sensors/props';
import type { Item } from '../../sources/item';
import { markGone, type PresentRecord } from '../../sources/queries';
import { matchItems, saveMatches, stampOf, type Match, type Saved } from '../../sources/save';
import type { StoredConnector } from '../queries';
import type { Feed } from '../readFeed';

export interface ObjectPoll {
  connector: StoredConnector;
  type: ObjectType;
  feed: Feed;
}

/** When the event happened: as its record says, but never after it was first seen. */
function startOf({ item, known }: Match, now: Date): Date {
  return min([item.time ?? now, known?.firstSeenAt ?? now]);
}

type Hazard = Pick<WholeObject, 'isHazard' | 'hazardRadiusM' | 'hazardExpiresAt'>;

function hazardOf(match: Match, { connector, type }: ObjectPoll, now: Date): Hazard {
  const { hazardRadiusM } = type;
  if (!makesHazards(connector.kind, type) && !match.item.warning) {
    return { isHazard: false, hazardRadiusM, hazardExpiresAt: null };
  }
  const { hazardMinutes } = connector;
  const timedEnd = hazardMinutes
    ? addMinutes(startOf(match, now), hazardMinutes).toISOString()
    : null;
  const hazardExpiresAt = match.item.expiresAt ?? timedEnd;
  const isOver = hazardExpiresAt !== null && hazardExpiresAt <= now.toISOString();
  return { isHazard: !isOver, hazardRadiusM, hazardExpiresAt };
}

function toObject(match: Match, poll: ObjectPoll, now: Date, before?: WholeObject): WholeObject {
  const { item, known } = match;
  const { connector, type, feed } = poll;
  const isRestricted = item.warning?.isRestricted;
  const object: WholeObject = {
    ...before,
    ...hazardOf(match, poll, now),
    id: known?.objectId ?? orderedId(),
    typeId: type.id,
    ownerDeptId: connector.departmentId,
    title: item.title,
    notes: item.notes,
    geometry: item.geometry,
    props: item.props,
    visibility: isRestricted ? 'department' : connector.visibility,
    sharedWith: isRestricted ? [] : connector.sharedWith,
    publicProps: feed.publicProps,
    source: 'connector',
    connectorId: connector.id,
    unverified: false,
    createdBy: null,
    createdByName: null,
    createdAt: known?.firstSeenAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
  };
  if (!item.measurement) return object;
  return withSensorProps(object, item.measurement, connector.threshold, feed.fieldMap);
}

export async function saveFeedObjects(
  tx: Transaction,
  poll: ObjectPoll,
  items: Item[],
): Promise<Saved[]> {
  const { connector, type, feed } = poll;
  const { id, kind, visibility, sharedWith, hazardMinutes, keepHours, threshold } = connector;
  const keepUntil = (match: Match): string | null =>
    isEventKind(kind) ? addHours(startOf(match, tx.now), keepHours).toISOString() : null;

  const matches = await matchItems(tx, id, items);
  const current = matches.filter(
    (match) => !isPastKeeping({ keepUntil: keepUntil(match) }, tx.now),
  );
  return saveMatches(tx, current, {
    scopeId: id,
    stamp: stampOf(feed.fieldMap, [
      type,
      visibility,
      sharedWith,
      hazardMinutes,
      keepHours,
      threshold,
    ]),
    actor: null,
    quiet: connector.lastSyncAt === null,
    toObject: (match, before) => toObject(match, poll, tx.now, before),
    keepUntil,
  });
}

export function isPastKeeping({ keepUntil }: Pick<PresentRecord, 'keepUntil'>, now: Date): boolean {
  return keepUntil !== null && keepUntil <= now.toISOString();
}

/** Takes records off the map. They stay known, so one that returns gets its object back. */
export async function hideRecords(
  tx: Transaction,
  connectorId: string,
  records: PresentRecord[],
): Promise<void> {
  for (const chunk of inChunks(records)) {
    const objects = await lockObjects(
      tx,
      chunk.flatMap(({ objectId }) => objectId ?? []),
    );
    await removeObjects(tx, null, objects);
    await markGone(
      tx,
      connectorId,
      chunk.map(({ key }) => key),
    );
  }
}
