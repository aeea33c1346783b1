import type { App, Context } from '../../context';

export function registerAgreements(_app: App, _context: Context): void {}
