import type { App, Context } from '../../context';

export function registerObjectHistory(_app: App, _context: Context): void {}
