import type { App, Context } from '../../context';

export function registerRollCalls(_app: App, _context: Context): void {}
