import { once } from 'node:events';
import { createServer } from 'node:http';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';
import { folderOf, runExpo } from '../../dev/expoCli';

function buildPreview() {
  // By itself, Metro would leave one of two cores idle.
  const workers = String(availableParallelism());
  return runExpo('dev', ['export', '-p', 'web', '--no-minify', '--max-workers', workers]);
}

/** Builds the preview, unless KEEP_PREVIEW says that the last build will do, and serves it. */
export default async function servePreview() {
  if (!process.env.KEEP_PREVIEW) await buildPreview();

  const server = createServer(
    sirv(join(folderOf('dev'), 'dist'), { single: true, dotfiles: true }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => void server.close();
}
