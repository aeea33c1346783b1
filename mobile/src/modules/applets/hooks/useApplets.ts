import { appletRecords } from '@muster/domain/applets/applet';
import { useRecords } from '@/hooks/useRecords';
import type { Applet, ToolbarApplet } from '../applet';
import * as registry from '../registry';

export const allApplets: Applet[] = Object.values(registry);

/** The applets that the user's department has switched on. */
export function useApplets(): Applet[] {
  const settings = useRecords(appletRecords);
  return allApplets.filter((applet) =>
    settings.some(({ key, enabled }) => enabled && key === applet.key),
  );
}

export function useToolbarApplets(): ToolbarApplet[] {
  return useApplets().filter((applet) => applet.placement === 'toolbar');
}
