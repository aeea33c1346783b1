import type { App, Context } from '../../context';

export function registerAccountDeletion(_app: App, _context: Context): void {}
