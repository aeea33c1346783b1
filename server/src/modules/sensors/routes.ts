import type { App, Context } from '../../context';

export function registerSensors(_app: App, _context: Context): void {}
