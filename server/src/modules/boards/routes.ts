import type { App, Context } from '../../context';

export function registerBoards(_app: App, _context: Context): void {}
