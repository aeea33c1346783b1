import type { App, Context } from '../../context';

export function registerMembers(_app: App, _context: Context): void {}
