import { SECOND_MS } from '@muster/domain/time';
import type { App } from '@muster/server/context';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { cameraShot, DRONE_CLIP, LOOP_SECONDS, photograph } from './shots';

export const FOOTAGE_PATH = '/demo-footage';

const OPEN = { config: { anonymous: true }, schema: { hide: true } };
const cameraParams = z.object({ camera: z.coerce.number().int().min(1).max(99) });
const SEGMENTS_LISTED = 5;

/** A live HLS playlist in which the one clip comes round again and again. */
function playlistAfter(ms: number): string {
  const first = Math.floor(ms / SECOND_MS / LOOP_SECONDS);
  const segments = Array.from(
    { length: SEGMENTS_LISTED },
    (_, index) => `#EXT-X-DISCONTINUITY\n#EXTINF:${LOOP_SECONDS}.0,\nclip.ts?loop=${first + index}`,
  );
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${LOOP_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${first}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${first}`,
    ...segments,
    '',
  ].join('\n');
}

/** Stands in for the town's cameras, which offer stills, and its drone, which streams. */
export function registerFootage(app: App): void {
  const startedAt = Date.now();
  app.get(
    `${FOOTAGE_PATH}/cameras/:camera/still.jpg`,
    { ...OPEN, schema: { ...OPEN.schema, params: cameraParams } },
    async ({ params }, reply) =>
      reply.type('image/jpeg').send(await photograph(cameraShot(params.camera, Date.now()))),
  );
  app.get(`${FOOTAGE_PATH}/drone/live.m3u8`, OPEN, (_request, reply) =>
    reply.type('application/vnd.apple.mpegurl').send(playlistAfter(Date.now() - startedAt)),
  );
  app.get(`${FOOTAGE_PATH}/drone/clip.ts`, OPEN, async (_request, reply) =>
    reply.type('video/mp2t').send(await readFile(DRONE_CLIP)),
  );
}
