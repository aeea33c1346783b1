import { canDispatch } from '@muster/domain/accounts/roles';
import type { User } from '@muster/domain/accounts/user';
import type { Channel } from '@muster/domain/chat/channel';
import type { WholeIncident } from '@muster/domain/incidents/incident';
import { viewersOf } from '@muster/domain/objects/visibility';
import { audience } from '@muster/domain/sync/audience';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../database/transaction';
import { idTaken } from '../../refusals';
import { findRecipients } from '../accounts/recipients';
import type { UserRevision } from '../accounts/service';
import type { Parting } from '../agreements/partners';
import { withdrawn } from '../conversations/partners';
import { lockIncidentsWithRemovals } from '../incidents/queries';
import type { IncidentRevision } from '../incidents/store';
import type { ObjectsChanged, Revision } from '../objects/store';
import {
  lockChannel,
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

/** An audience cannot leave one person out, so after a removal the dispatchers are named. */
async function nameDispatchers(
  tx: Transaction,
  { departmentIds, removedIds }: WholeIncident,
): Promise<string[] | null> {
  if (removedIds.length === 0) return null;
  const dispatchers = await findRecipients(tx, departmentIds.map(audience.dispatchers));
  return dispatchers.map(({ id }) => id).filter((id) => !removedIds.includes(id));
}

export async function followIncident(
  tx: Transaction,
  { before, after }: IncidentRevision,
): Promise<void> {
  const channel = channelOf(after);
  if (!before) {
    // A client chooses an incident's id, and must not take over a channel with it.
    if (!(await addChannel(tx, channel))) throw idTaken();
  } else if (!isDeepStrictEqual(channelOf(before), channel)) {
    await reviseChannel(tx, { ...channel, dispatcherIds: await nameDispatchers(tx, after) });
  }
}

export async function followDispatchers(
  tx: Transaction,
  { before, after }: UserRevision,
): Promise<void> {
  const deskOf = (user: User): string | null =>
    user.active && canDispatch(user) ? user.departmentId : null;
  if (deskOf(before) === deskOf(after)) return;

  const departmentIds = [deskOf(before), deskOf(after)].filter((id) => id !== null);
  for (const incident of await lockIncidentsWithRemovals(tx, departmentIds)) {
    const channel = await lockChannel(tx, incident.id);
    const dispatcherIds = await nameDispatchers(tx, incident);
    if (channel) await reviseChannel(tx, { ...channel, dispatcherIds });
  }
}

/** A closed incident keeps its participants on record, but one who leaves may not read on. */
export async function dropLeaver(tx: Transaction, { before, after }: UserRevision): Promise<void> {
  if (before.departmentId === after.departmentId) return;
  for (const channel of await lockClosedChannelsOf(tx, after.id)) {
    const memberIds = channel.memberIds.filter((id) => id !== after.id);
    await reviseChannel(tx, { ...channel, memberIds });
  }
}

function keepsViewers({ before, after }: Revision): boolean {
  return before !== null && isDeepStrictEqual(viewersOf(before), viewersOf(after));
}

export async function followCards(
  tx: Transaction,
  { revisions, linkableIds }: ObjectsChanged,
): Promise<void> {
  const unaffectedIds = new Set(revisions.filter(keepsViewers).map(({ after }) => after?.id));
  const objectIds = linkableIds.filter((id) => !unaffectedIds.has(id));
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
