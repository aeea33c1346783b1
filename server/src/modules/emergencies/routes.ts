import type { App, Context } from '../../context';

export function registerEmergencies(_app: App, _context: Context): void {}
