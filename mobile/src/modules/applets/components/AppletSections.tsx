import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { ReactElement } from 'react';
import { useApplets } from '../hooks/useApplets';

export function AppletSections({ object }: { object: WholeObject }): ReactElement[] {
  return useApplets()
    .filter((applet) => applet.placement === 'sheet')
    .map(({ key, Section }) => <Section key={key} object={object} />);
}
