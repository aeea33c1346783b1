import type { App, Context } from '../../context';

export function registerBroadcasts(_app: App, _context: Context): void {}
