import { z } from 'zod';
import { idSchema } from '../input/fields';
import type { ClientEvent, ServerEvent } from '../socket';
import { SECOND_MS } from '../time';
import { callKindSchema } from './call';

// A seat is one phone's place in a call. A broadcast is a call in which only the host's seat sends.

/** How long a seat is kept for a phone that has lost its socket. */
export const SEAT_GRACE_MS = 30 * SECOND_MS;

const sdpSchema = z.string().min(1).max(100_000);
const mySeatSchema = z.object({ seatId: idSchema });

const seatRequestSchema = mySeatSchema.extend({
  channelId: idSchema,
  kind: z.enum([...callKindSchema.options, 'broadcast']),
  /** Joins that very call, or watches that broadcast, and never starts another. */
  callId: idSchema.optional(),
});
export type SeatRequest = z.infer<typeof seatRequestSchema>;

const sendingSchema = z.object({ isMuted: z.boolean(), isCameraOn: z.boolean() });
export type Sending = z.infer<typeof sendingSchema>;

export interface Seat extends Sending {
  id: string;
  name: string;
  isHost: boolean;
}

export interface Roster {
  callId: string;
  /** Rosters can overtake each other between server processes. The highest is the newest. */
  revision: number;
  answeredAt: string | null;
  /** Each phone then connects to the relay alone, and `seats` is empty. */
  isRelayed: boolean;
  seats: Seat[];
}

const descriptionSchema = z.object({ type: z.enum(['offer', 'answer']), sdp: sdpSchema });
export type Description = z.infer<typeof descriptionSchema>;

const candidateSchema = z.object({
  candidate: z.string().max(1000),
  sdpMid: z.string().max(100).nullish(),
  sdpMLineIndex: z.int().nullish(),
});
export type Candidate = z.infer<typeof candidateSchema>;

const signalSchema = mySeatSchema.extend({
  toSeatId: idSchema,
  /** Counts the connections tried between the two seats. */
  attempt: z.int().min(1),
  description: descriptionSchema.optional(),
  candidate: candidateSchema.optional(),
});
export type Signal = z.infer<typeof signalSchema>;

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

export type EndReason = 'ended' | 'unanswered' | 'declined' | 'removed' | 'moved' | 'lost';

export const joinCallEvent: ClientEvent<typeof seatRequestSchema, Roster> = {
  name: 'call:join',
  schema: seatRequestSchema,
};

const seatUpdateSchema = mySeatSchema.extend(sendingSchema.shape);
export type SeatUpdate = z.infer<typeof seatUpdateSchema>;

/** Also takes a seat back after a reconnection. */
export const updateSeatEvent: ClientEvent<typeof seatUpdateSchema, Roster> = {
  name: 'call:update',
  schema: seatUpdateSchema,
};

export const leaveCallEvent: ClientEvent<typeof mySeatSchema, void> = {
  name: 'call:leave',
  schema: mySeatSchema,
};

const declineSchema = z.object({ callId: idSchema });
export const declineCallEvent: ClientEvent<typeof declineSchema, void> = {
  name: 'call:decline',
  schema: declineSchema,
};

export const iceServersEvent: ClientEvent<typeof mySeatSchema, IceServer[]> = {
  name: 'call:ice',
  schema: mySeatSchema,
};

/** The server passes it on unchanged, from one seat to another of the same call. */
export const signalEvent: ClientEvent<typeof signalSchema, void> & ServerEvent<Signal> = {
  name: 'call:signal',
  schema: signalSchema,
};

const relayOfferSchema = mySeatSchema.extend({ sdp: sdpSchema });

/** Answered with the relay's description. */
export const relayOfferEvent: ClientEvent<typeof relayOfferSchema, Description> = {
  name: 'call:relay',
  schema: relayOfferSchema,
};

export const rosterEvent: ServerEvent<Roster> = { name: 'call:roster' };

export const callEndedEvent: ServerEvent<{ callId: string; seatId: string; reason: EndReason }> = {
  name: 'call:ended',
};
