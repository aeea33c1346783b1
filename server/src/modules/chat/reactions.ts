import type { User } from '@muster/domain/accounts/user';
import type { Channel } from '@muster/domain/chat/channel';
import type { WholeIncident } from '@muster/domain/incidents/incident';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../database/transaction';
import { idTaken } from '../../refusals';
import type { Parting } from '../agreements/partners';
import { withdrawn } from '../conversations/partners';
import type { Revision } from '../objects/store';
import {
  lockChannelsWithCards,
  lockClosedChannelsOf,
  lockGroupsSharedUnder,
} from './channelQueries';
import { addChannel, publishChannel, reviseChannel } from './channelStore';

function channelOf(incident: WholeIncident): Channel {
  return {
    id: incident.id,
    name: incident.title,
    scope: 'incident',
    orgId: incident.orgId,
    ownerDeptId: incident.leadDeptId,
    departmentIds: incident.departmentIds,
    memberIds: incident.participantIds,
    createdBy: null,
    createdAt: incident.createdAt,
    closed: incident.state === 'closed',
  };
}

export async function followIncident(
  tx: Transaction,
  { before, after }: { before: WholeIncident | null; after: WholeIncident },
): Promise<void> {
  const channel = channelOf(after);
  if (!before) {
    // A client chooses an incident's id, and must not take over a channel with it.
    if (!(await addChannel(tx, channel))) throw idTaken();
  } else if (!isDeepStrictEqual(channelOf(before), channel)) {
    await reviseChannel(tx, channel);
  }
}

/** A closed incident keeps its participants on record, but one who leaves may not read on. */
export async function dropLeaver(
  tx: Transaction,
  { before, after }: { before: User; after: User },
): Promise<void> {
  if (before.departmentId === after.departmentId) return;
  for (const channel of await lockClosedChannelsOf(tx, after.id)) {
    const memberIds = channel.memberIds.filter((id) => id !== after.id);
    await reviseChannel(tx, { ...channel, memberIds });
  }
}

function changesWhoSees({ before, after }: Revision): boolean {
  return (
    before?.visibility !== after?.visibility ||
    !isDeepStrictEqual(before?.sharedWith, after?.sharedWith)
  );
}

export async function followCards(tx: Transaction, revisions: Revision[]): Promise<void> {
  const objectIds = revisions.filter(changesWhoSees).flatMap(({ before }) => before?.id ?? []);
  if (objectIds.length === 0) return;
  for (const channel of await lockChannelsWithCards(tx, objectIds)) {
    await publishChannel(tx, channel);
  }
}

export async function withdrawGroups(tx: Transaction, parting: Parting): Promise<void> {
  for (const group of await lockGroupsSharedUnder(tx, parting)) {
    await reviseChannel(tx, withdrawn(group, parting));
  }
}
