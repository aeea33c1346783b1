import type { App, Context } from '../../context';

export function registerTasks(_app: App, _context: Context): void {}
