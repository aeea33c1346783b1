import { FLOATING_SHADOW, radius, spacing, themed, TOUCH_SIZE } from '@/styles/theme';

/** For what floats over the map. Containers let touches through to it. */
export const useFloatingStyles = themed((colors) => ({
  capsule: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  spread: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  column: { maxWidth: 440 },
}));
