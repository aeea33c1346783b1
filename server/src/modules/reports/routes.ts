import type { App, Context } from '../../context';

export function registerReports(_app: App, _context: Context): void {}
