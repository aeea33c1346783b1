import type { App, Context } from '../../context';

export function registerPositions(_app: App, _context: Context): void {}
