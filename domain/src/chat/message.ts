import { z } from 'zod';
import { pastCallSchema } from '../calls/call';
import { bylineSchema } from '../conversations/readership';
import { seqSchema } from '../conversations/readMark';
import { idSchema, instantSchema, textUpTo } from '../input/fields';
import { listQuerySchema } from '../input/list';
import { limits } from '../limits';
import type { ClientEvent, ServerEvent } from '../socket';
import type { RecordKind } from '../sync/feed';

export const messageSchema = bylineSchema.extend({
  id: idSchema,
  channelId: idSchema,
  seq: seqSchema,
  /** Empty for a photo or a call. */
  text: z.string(),
  attachmentUrl: z.string().nullable(),
  /** The object of a card. Null also for a reader who may not see that object. */
  objectId: idSchema.nullable(),
  call: pastCallSchema.nullish(),
  sentAt: instantSchema,
  /** True only on its author's phone, until the server has it. */
  pendingLocal: z.boolean().optional(),
});
export type Message = z.infer<typeof messageSchema>;

/** The words beside a photo, which may be none. */
export const captionSchema = textUpTo(limits.messageLength);
export const messageTextSchema = captionSchema.min(1, 'Write a message.');

export const newMessageSchema = z.object({
  /** Made by the client, so that a message sent twice is stored once. */
  id: idSchema.optional(),
  channelId: idSchema,
  // A card needs words too, as they are all that some readers get.
  text: messageTextSchema,
  objectId: idSchema.nullish(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

/** The cursor is the number of the last message of the page before. */
export const messageQuerySchema = listQuerySchema.extend({
  cursor: z.coerce.number().pipe(seqSchema).optional(),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

/** Where a photo is posted, and then fetched. */
export function photoPathOf({ id, channelId }: Pick<Message, 'id' | 'channelId'>): string {
  return `/channels/${channelId}/photos/${id}`;
}

export const sendMessageEvent: ClientEvent<typeof newMessageSchema, Message> = {
  name: 'message:send',
  schema: newMessageSchema,
};

export const newMessageEvent: ServerEvent<Message> = { name: 'message:new' };

/** Phones keep this many of each open channel's latest messages, and page the rest on demand. */
export const KEPT_MESSAGES = 30;
export const messageRecords: RecordKind<Message> = { name: 'message' };
