import type { App, Context } from '../../context';

export function registerIncidents(_app: App, _context: Context): void {}
