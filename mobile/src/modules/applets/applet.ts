import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { ComponentType } from 'react';
import type { Icon } from '@/components/ui/icons';

interface Listing {
  /** A department's switch is stored under it, so it never changes. */
  key: string;
  icon: Icon;
  /** Functions, so that they follow the language. */
  name: () => string;
  summary: () => string;
}

/** A button on the map's toolbar, which opens the applet's screen. */
export interface ToolbarApplet extends Listing {
  placement: 'toolbar';
  Screen: ComponentType;
}

/** A section in the sheet of each object that the department owns or is shared. */
export interface SheetApplet extends Listing {
  placement: 'sheet';
  Section: ComponentType<{ object: WholeObject }>;
}

export type Applet = ToolbarApplet | SheetApplet;
