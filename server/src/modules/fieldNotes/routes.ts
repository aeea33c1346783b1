import type { App, Context } from '../../context';

export function registerFieldNotes(_app: App, _context: Context): void {}
