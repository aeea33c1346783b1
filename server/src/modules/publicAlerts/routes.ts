import type { App, Context } from '../../context';

export function registerPublicAlerts(_app: App, _context: Context): void {}
