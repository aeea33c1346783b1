import { z } from 'zod';
import { canDispatch, type Viewer } from '../accounts/roles';
import type { StaffUser } from '../accounts/user';
import {
  buildReadership,
  needsPartners,
  pickedDepartmentsSchema,
  readershipSchema,
  type Readership,
} from '../conversations/readership';
import { isSeenBy } from '../incidents/access';
import { idSchema, instantSchema, textUpTo } from '../input/fields';
import { listQuerySchema } from '../input/list';
import { limits } from '../limits';
import type { MapObject } from '../objects/mapObject';
import type { ClientEvent } from '../socket';
import type { RecordKind } from '../sync/feed';

/** An incident's channel has the incident's id, and a department's has the department's. */
export const channelSchema = readershipSchema.extend({
  id: idSchema,
  name: z.string(),
  scope: z.enum(['incident', 'department', 'cross_agency', 'public']),
  /** An incident's participants. In other scopes, whole departments are members. */
  memberIds: z.array(idSchema),
  /** The dispatchers who read along, once someone has been taken off the incident. Until then, all do. */
  dispatcherIds: z.array(idSchema).nullish(),
  /** Set only for a group. */
  createdBy: idSchema.nullable(),
  createdAt: instantSchema,
  closed: z.boolean(),
});
export type Channel = z.infer<typeof channelSchema>;

export const newChannelSchema = z
  .object({
    id: idSchema.optional(),
    name: textUpTo(limits.titleLength).min(1, 'Enter a name.'),
    scope: channelSchema.shape.scope.exclude(['incident']),
    departmentIds: pickedDepartmentsSchema,
    /** The object that the chat is about. Every reader must be able to see it. */
    objectId: idSchema.optional(),
  })
  .superRefine(needsPartners);
export type NewChannel = z.infer<typeof newChannelSchema>;

export const channelQuerySchema = listQuerySchema.extend({
  closed: z.stringbool().default(false),
});
export type ChannelQuery = z.infer<typeof channelQuerySchema>;

const joinSchema = z.object({ channelId: idSchema });

/** Checks membership, and is answered with the channel. */
export const joinEvent: ClientEvent<typeof joinSchema, Channel> = {
  name: 'join',
  schema: joinSchema,
};

/** Phones keep the open channels. */
export const channelRecords: RecordKind<Channel> = { name: 'channel' };

export function buildChannel(
  input: NewChannel,
  { id, author, now }: { id: string; author: StaffUser; now: Date },
): Channel {
  return {
    id,
    name: input.name,
    scope: input.scope,
    ...buildReadership(input, author),
    memberIds: [],
    createdBy: input.scope === 'public' ? null : author.id,
    createdAt: now.toISOString(),
    closed: false,
  };
}

export function mayCloseChannel(viewer: Viewer, channel: Channel): boolean {
  const isAutomatic = channel.scope === 'incident' || channel.id === channel.ownerDeptId;
  if (isAutomatic || viewer.departmentId !== channel.ownerDeptId) return false;
  return canDispatch(viewer) || viewer.id === channel.createdBy;
}

type Sharing = Pick<MapObject, 'ownerDeptId' | 'visibility' | 'sharedWith'>;

export function everyReaderSees({ scope, departmentIds }: Readership, object: Sharing): boolean {
  if (scope === 'public') return object.visibility === 'public';
  return departmentIds.every((id) => isSeenBy(id, object));
}
