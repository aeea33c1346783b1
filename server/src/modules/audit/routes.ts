import type { App, Context } from '../../context';

export function registerAudit(_app: App, _context: Context): void {}
