import type { App, Context } from '../../context';

export function registerAlerts(_app: App, _context: Context): void {}
