import type { App, Context } from '../../context';

export function registerCalls(_app: App, _context: Context): void {}
