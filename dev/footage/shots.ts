import { SECOND_MS } from '@muster/domain/time';
import sharp from 'sharp';
import { drawCrossroads, type Shot } from './crossroads';

export const LOOP_SECONDS = 7;
/** One loop of the drone's view as an HLS segment, which `art/filmDrone.ts` makes. */
export const DRONE_CLIP = new URL('drone.mpegts', import.meta.url);

const phaseAt = (ms: number): number => (ms / SECOND_MS / LOOP_SECONDS) % 1;

export function cameraShot(camera: number, ms: number): Shot {
  const viewpoint = {
    bearing: 195 + ((camera * 37) % 62),
    elevation: 20 + ((camera * 7) % 16),
    zoom: 15 + ((camera * 3) % 5),
  };
  return { viewpoint, seed: camera, phase: phaseAt(ms) };
}

export function droneShot(ms: number): Shot {
  const phase = phaseAt(ms);
  const drift = 2 * Math.PI * phase;
  const viewpoint = {
    bearing: 205 + 3 * Math.sin(drift),
    elevation: 60 + Math.cos(drift),
    zoom: 10,
  };
  return { viewpoint, seed: 0, phase, hasIncident: true };
}

export function photograph(shot: Shot): Promise<Buffer> {
  return sharp(drawCrossroads(shot)).jpeg({ quality: 88 }).toBuffer();
}
