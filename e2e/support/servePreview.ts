import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { folderOf, runExpo } from '../../dev/expoCli';

/** Builds the preview, unless KEEP_PREVIEW says that the last build will do, and serves it. */
export default async function servePreview() {
  if (!process.env.KEEP_PREVIEW) await runExpo('dev', ['export', '-p', 'web', '--no-minify']);

  const server = createServer(
    sirv(join(folderOf('dev'), 'dist'), { single: true, dotfiles: true }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => void server.close();
}
