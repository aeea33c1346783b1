import { z } from 'zod';
import { instantSchema } from '../input/fields';
import type { ClientEvent, ServerEvent } from '../socket';

export interface SyncedRecord {
  id: string;
}

/** A kind of record that the server publishes and phones keep a copy of. */
export interface RecordKind<Shape extends SyncedRecord> {
  name: string;
  /** Never set: it only carries the type. */
  shape?: Shape;
}

export interface Change {
  kind: string;
  id: string;
  /** Null when the record was deleted, or the viewer may no longer see it. */
  record: SyncedRecord | null;
}

export interface FeedPage {
  /** The page starts a new copy: drop all held records. It brings every urgent record along. */
  fresh: boolean;
  changes: Change[];
  cursor: string;
  /** More lies past the cursor. Fetch it from `GET /changes`. */
  more: boolean;
}

/** Phones check their clocks by it. */
export interface ServerTime {
  serverTime: string;
}

export type FeedAnswer = FeedPage & ServerTime;

export const feedAnswerSchema: z.ZodType<FeedAnswer> = z.object({
  fresh: z.boolean(),
  changes: z.array(
    z.object({
      kind: z.string(),
      id: z.string(),
      record: z.looseObject({ id: z.string() }).nullable(),
    }),
  ),
  cursor: z.string(),
  more: z.boolean(),
  serverTime: instantSchema,
});

export const feedQuerySchema = z.object({ cursor: z.string().max(1000).optional() });

/** Answered by one `feed:page`. Live pages follow until one says `more`. */
export const followFeedEvent: ClientEvent<typeof feedQuerySchema, ServerTime> = {
  name: 'feed:follow',
  schema: feedQuerySchema,
};

export const feedPageEvent: ServerEvent<FeedPage> = { name: 'feed:page' };
