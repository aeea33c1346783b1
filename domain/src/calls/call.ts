import { z } from 'zod';
import type { Channel } from '../chat/channel';
import type { RecordKind } from '../sync/feed';
import { SECOND_MS } from '../time';

export const callKindSchema = z.enum(['audio', 'video']);
export type CallKind = z.infer<typeof callKindSchema>;

/** Every phone sends to every other, which bounds a call by a phone's uplink. */
export const MOST_IN_CALL: Record<CallKind, number> = { audio: 8, video: 4 };

export const RING_MS = 45 * SECOND_MS;

export interface Call {
  id: string;
  channelId: string;
  channelName: string;
  kind: CallKind;
  callerName: string;
  /** The users who are in it now. */
  memberIds: string[];
  isRinging: boolean;
  /** Those who joined or declined, for whom it rings no more. */
  respondedIds: string[];
}

/** Phones keep the calls that are under way in their channels. */
export const callRecords: RecordKind<Call> = { name: 'call' };

/** What a call leaves in its channel. A missed one has no duration. */
export const pastCallSchema = z.object({ kind: callKindSchema, durationMs: z.number().nullable() });
export type PastCall = z.infer<typeof pastCallSchema>;

/** Residents read public channels, and see no streams. */
export function carriesCalls({ scope, closed }: Channel): boolean {
  return scope !== 'public' && !closed;
}

export function ringsFor(userId: string, call: Call): boolean {
  const hasRoom = call.memberIds.length < MOST_IN_CALL[call.kind];
  return call.isRinging && hasRoom && !call.respondedIds.includes(userId);
}
