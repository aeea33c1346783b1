import { z } from 'zod';
import type { Fix } from '../geometry/fix';
import { latitudeSchema, longitudeSchema } from '../geometry/schema';
import type { ClientEvent, ServerEvent } from '../socket';
import { SECOND_MS } from '../time';
import type { LivePosition } from './position';

/** Who or what moves. Later frames name it by its short `key` alone. */
export type Subject = Omit<LivePosition, keyof Fix | 'id'> & { key: number };

/** It carries an age rather than a time, so a phone with a wrong clock still fades it when due. */
export type Move = [
  key: number,
  lat: number,
  lng: number,
  accuracyM: number,
  heading: number | null,
  ageS: number,
];

/** What changed in the watched tiles since the frame before. */
export interface PositionFrame {
  /** The frame starts anew: drop all held positions. */
  fresh: boolean;
  /** Those that are new to the phone, or were renamed. */
  subjects: Subject[];
  moves: Move[];
  /** The keys of those that left the tiles, or may no longer be seen. */
  gone: number[];
}

export const positionUpdateEvent: ServerEvent<PositionFrame> = { name: 'position:update' };

const watchSchema = z.object({
  bbox: z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]).nullable(),
});

/** Replaces the area that a socket watches. Null stops its frames. */
export const watchPositionsEvent: ClientEvent<typeof watchSchema, void> = {
  name: 'position:watch',
  schema: watchSchema,
};

function toMetre(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

export function toMove(key: number, fix: Omit<Fix, 'recordedAt'>, ageMs: number): Move {
  return [
    key,
    toMetre(fix.lat),
    toMetre(fix.lng),
    Math.round(fix.accuracyM),
    fix.heading === null ? null : Math.round(fix.heading),
    Math.max(0, Math.round(ageMs / SECOND_MS)),
  ];
}

export type HeldPositions = ReadonlyMap<number, LivePosition>;

export function applyFrame(held: HeldPositions, frame: PositionFrame, now: number): HeldPositions {
  const next = new Map(frame.fresh ? [] : held);
  const introduced = new Map(frame.subjects.map(({ key, ...subject }) => [key, subject]));
  for (const key of frame.gone) next.delete(key);
  for (const [key, lat, lng, accuracyM, heading, ageS] of frame.moves) {
    const subject = introduced.get(key) ?? next.get(key);
    if (!subject) continue;
    const recordedAt = new Date(now - ageS * SECOND_MS).toISOString();
    next.set(key, { ...subject, id: subject.subjectId, lat, lng, accuracyM, heading, recordedAt });
  }
  return next;
}
