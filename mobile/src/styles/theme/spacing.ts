export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 8, card: 12, sheet: 20, round: 999 } as const;

/** The smallest target for a gloved thumb. */
export const TOUCH_SIZE = 48;

/** For controls that float over the map. The pale edge sets them off from a dark one. */
export const FLOATING_SHADOW = '0 0 0 1px rgba(255, 255, 255, 0.14), 0 2px 8px rgba(0, 0, 0, 0.2)';
