import { z } from 'zod';
import type { Fix } from '../geometry/fix';
import { latitudeSchema, longitudeSchema, type LatLng } from '../geometry/schema';
import type { ClientEvent, ServerEvent } from '../socket';
import { SECOND_MS } from '../time';
import type { LivePosition } from './position';

/** Who or what moves. Later frames name it by its short `key` alone. */
export type Subject = Omit<LivePosition, keyof Fix | 'id'> & { key: number };

/**
 * Steps count from the subject's last move, or from 0°, 0° when the frame lists it in `subjects`.
 * It carries an age rather than a time, so a phone with a wrong clock still fades it when due.
 */
export type Move = [
  key: number,
  stepsNorth: number,
  stepsEast: number,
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

export const positionFrameEvent: ServerEvent<PositionFrame> = { name: 'position:frame' };

const watchSchema = z.object({
  bbox: z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]).nullable(),
});

/** Replaces the area that a socket watches. Null stops its frames. */
export const watchPositionsEvent: ClientEvent<typeof watchSchema, void> = {
  name: 'position:watch',
  schema: watchSchema,
};

// A step is about a metre.
const STEPS_PER_DEGREE = 100_000;
const ORIGIN: LatLng = { lat: 0, lng: 0 };

function toSteps(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE);
}

export function toMove(key: number, fix: Fix, ageMs: number, from: LatLng = ORIGIN): Move {
  return [
    key,
    toSteps(fix.lat) - toSteps(from.lat),
    toSteps(fix.lng) - toSteps(from.lng),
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
  for (const [key, stepsNorth, stepsEast, accuracyM, heading, ageS] of frame.moves) {
    const subject = introduced.get(key) ?? next.get(key);
    if (!subject) continue;
    const from = introduced.has(key) ? ORIGIN : (next.get(key) ?? ORIGIN);
    const lat = (toSteps(from.lat) + stepsNorth) / STEPS_PER_DEGREE;
    const lng = (toSteps(from.lng) + stepsEast) / STEPS_PER_DEGREE;
    const recordedAt = new Date(now - ageS * SECOND_MS).toISOString();
    next.set(key, { ...subject, id: subject.subjectId, lat, lng, accuracyM, heading, recordedAt });
  }
  return next;
}
