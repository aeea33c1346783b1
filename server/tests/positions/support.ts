import { applyFrame } from '@muster/domain/positions/frame';
import { expect } from 'vitest';
import { metresAway } from '../support/world';

export function boxAround(metres) {
  const [southwest, northeast] = [metresAway(-metres, -metres), metresAway(metres, metres)];
  return [southwest.lng, southwest.lat, northeast.lng, northeast.lat];
}

/** Watches 2 km around the town's centre as a phone does. Resolves after the first frame. */
export async function watchOn(socket) {
  const frames = [];
  let held = new Map();
  socket.on('position:frame', (frame) => {
    frames.push(frame);
    held = applyFrame(held, frame, Date.now());
  });
  await socket.emitWithAck('position:watch', { bbox: boxAround(2000) });
  await expect.poll(() => frames.length).toBeGreaterThan(0);

  const positions = () => [...held.values()];
  return { socket, frames, positions, labels: () => labelsOf(positions()) };
}

export function labelsOf(positions) {
  return positions.map(({ label }) => label).sort();
}
