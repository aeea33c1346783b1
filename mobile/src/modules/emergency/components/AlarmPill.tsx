import type { ReactElement } from 'react';
import { SirenIcon } from '@/components/ui/icons';
import type { Action } from '@/components/ui/option';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import {
  FLOATING_SHADOW,
  MODEST_TEXT_SCALE,
  radius,
  spacing,
  themed,
  TOUCH_SIZE,
  useColors,
} from '@/styles/theme';

/** Lies over a screen's title, and leaves the buttons on either side within reach. */
export function AlarmPill({ label, onPress }: Action): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.pill}>
      <SirenIcon size={20} weight="fill" color={colors.onColor} />
      <Text
        variant="label"
        color="onColor"
        numberOfLines={2}
        maxFontSizeMultiplier={MODEST_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  pill: {
    minHeight: TOUCH_SIZE,
    maxWidth: '64%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.alarm,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flexShrink: 1 },
}));
