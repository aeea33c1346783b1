import type { App, Context } from '../../context';

export function registerAttachments(_app: App, _context: Context): void {}
