import { SECOND_MS } from '@muster/domain/time';
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { DRONE_CLIP, droneShot, LOOP_SECONDS, photograph } from '../footage/shots';

// Run this after changing the drawing. It needs ffmpeg, which is why its result is committed.

const FRAME_RATE = 20;
const ENCODING =
  '-c:v libx264 -profile:v baseline -vf scale=out_range=tv -pix_fmt yuv420p -crf 30 -f mpegts';

const frames = await Promise.all(
  Array.from({ length: LOOP_SECONDS * FRAME_RATE }, (_, frame) =>
    photograph(droneShot((frame * SECOND_MS) / FRAME_RATE)),
  ),
);
const options = `-y -v error -f image2pipe -framerate ${FRAME_RATE} -i - ${ENCODING}`;
execFileSync('ffmpeg', [...options.split(' '), fileURLToPath(DRONE_CLIP)], {
  input: Buffer.concat(frames),
});
