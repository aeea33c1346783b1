// The server's reader process, run from its TypeScript source.
import { register } from 'tsx/esm/api';

register();
await import('@muster/server/reader');
