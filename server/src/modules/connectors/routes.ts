import type { App, Context } from '../../context';

export function registerConnectors(_app: App, _context: Context): void {}
