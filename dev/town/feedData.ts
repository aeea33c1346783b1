import { toLatLng } from '@muster/domain/geometry/distance';
import type { LatLng } from '@muster/domain/geometry/schema';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@muster/domain/time';
import { atBlock, avenueName, streetName } from './grid';

// What the town's other systems would answer at a given time.

const placeAt = (east: number, north: number): LatLng => toLatLng(atBlock(east, north));
const cornerName = (east: number, north: number): string =>
  `${streetName(north)} and ${avenueName(east)}`;

/** The last `count` multiples of `stepMs`, oldest first. */
function recentTicks(now: number, stepMs: number, count: number): number[] {
  const latest = Math.floor(now / stepMs);
  return Array.from({ length: count }, (_, index) => latest - count + 1 + index);
}

const CALL_TYPES = [
  'Medical aid',
  'Alarm sounding',
  'Vehicle collision',
  'Smoke report',
  'Lift assist',
];
const CALL_EVERY_MS = 20 * MINUTE_MS;

export function dispatchCalls(now: number): object {
  const calls = recentTicks(now, CALL_EVERY_MS, 4).map((tick) => {
    const [east, north] = [((tick * 7) % 25) - 12, ((tick * 11) % 23) - 11];
    return {
      incident_number: `F-${String(tick).slice(-5)}`,
      call_type: CALL_TYPES[tick % CALL_TYPES.length],
      address: cornerName(east, north),
      location: placeAt(east, north),
    };
  });
  return { calls };
}

const GAUGES = [
  { id: 'G-1', name: 'Bridge Street gauge', place: placeAt(-4, -4.4), usualFt: 6.2, swellFt: 2.9 },
  { id: 'G-2', name: 'Canal outfall gauge', place: placeAt(5, -3.4), usualFt: 4.1, swellFt: 1.4 },
  { id: 'G-3', name: 'Ferry landing gauge', place: placeAt(11, -8), usualFt: 7, swellFt: 3.6 },
];
const READING_EVERY_MS = 15 * MINUTE_MS;

export function gaugeReadings(now: number): object[] {
  const ticks = recentTicks(now, READING_EVERY_MS, DAY_MS / READING_EVERY_MS);
  return GAUGES.flatMap(({ id, name, place, usualFt, swellFt }) =>
    ticks.map((tick) => {
      const swell = (1 + Math.sin(tick / 19)) / 2 + Math.sin(tick / 2.3) * 0.03;
      const value = Number((usualFt + swellFt * swell).toFixed(1));
      const time = new Date(tick * READING_EVERY_MS);
      return { station: id, name, metric: 'Water level', value, unit: 'ft', time, ...place };
    }),
  );
}

/** Goes clockwise around a square of blocks, from its south-west corner. */
function onRound(now: number, [east, north]: [number, number], blocks: number): object {
  const blockMs = 20_000;
  const travelled = (now / blockMs) % (4 * blocks);
  const along = (side: number): number => Math.min(blocks, Math.max(0, travelled - side * blocks));
  const heading = Math.floor(travelled / blocks) * 90;
  return { heading, ...placeAt(east + along(1) - along(3), north + along(0) - along(2)) };
}

export function fleetVehicles(now: number): object[] {
  return [
    { id: 'V-31', name: 'Sweeper 3', ...onRound(now, [-9, 3], 5) },
    { id: 'V-52', name: 'Dump truck 5', ...onRound(now, [4, 4], 6) },
  ];
}

export function drones(now: number, footageUrl: string): object[] {
  return [
    {
      id: 'D-1',
      name: 'Drone 1',
      stream_url: `${footageUrl}/drone/live.m3u8`,
      ...onRound(now * 2, [-3.5, -2.5], 7),
    },
  ];
}

export function cameras(footageUrl: string): object[] {
  const corners: [number, number][] = [
    [3, 0],
    [-5, 2],
    [7, 6],
    [-2, -7],
    [9, -3],
  ];
  return corners.map(([east, north], index) => ({
    id: `C-${index + 1}`,
    name: cornerName(east, north),
    image_url: `${footageUrl}/cameras/${index + 1}/still.jpg`,
    in_service: index < 4,
    ...placeAt(east, north),
  }));
}

const DETECTION_EVERY_MS = 9 * HOUR_MS;

export function gunshots(now: number): object[] {
  return recentTicks(now, DETECTION_EVERY_MS, 2).map((tick) => ({
    id: `S-${tick}`,
    type: tick % 2 === 0 ? 'Single gunshot' : 'Multiple gunshots',
    time: new Date(tick * DETECTION_EVERY_MS),
    ...placeAt(12 + (tick % 3), 12 + (tick % 4)),
  }));
}

const POSTS = [
  'Street sweeping moves to the north side this week. Please keep the kerb clear.',
  'The signal at Market Street is flashing red. Treat it as a four-way stop.',
];
const POST_EVERY_MS = 14 * HOUR_MS;

export function posts(now: number): object[] {
  return recentTicks(now, POST_EVERY_MS, 1).map((tick) => ({
    id: String(tick),
    created_at: new Date(tick * POST_EVERY_MS),
    content: `<p>${POSTS[tick % POSTS.length]} #CedarBend</p>`,
    account: { acct: 'streets' },
  }));
}
