import type { App, Context } from '../../context';

export function registerIcons(_app: App, _context: Context): void {}
