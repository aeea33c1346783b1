import type { App, Context } from '../../context';

export function registerPush(_app: App, _context: Context): void {}
