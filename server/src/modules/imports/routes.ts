import type { App, Context } from '../../context';

export function registerImports(_app: App, _context: Context): void {}
