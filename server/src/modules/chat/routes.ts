import type { App, Context } from '../../context';

export function registerChat(_app: App, _context: Context): void {}
