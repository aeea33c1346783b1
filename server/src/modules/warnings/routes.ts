import type { App, Context } from '../../context';

export function registerWarnings(_app: App, _context: Context): void {}
