import type { App, Context } from '../../context';

export function registerApplets(_app: App, _context: Context): void {}
