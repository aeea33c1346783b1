import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  FLOATING_SHADOW,
  radius,
  spacing,
  themed,
  tint,
  TOUCH_SIZE,
  useColors,
  type Tone,
} from '@/styles/theme';
import type { Icon } from './icons';
import type { Action } from './option';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A `strip` runs under a header, a `card` sits in a page, and a `floating` one lies over the map. */
export type BannerShape = 'strip' | 'card' | 'floating';

interface Props {
  message: string;
  tone: Tone;
  icon: Icon;
  action?: Action;
  shape?: BannerShape;
}

export function Banner({
  message,
  tone,
  icon: Glyph,
  action,
  shape = 'card',
}: Props): ReactElement {
  const styles = useStyles();
  const color = useColors()[tone];
  return (
    <View style={shape === 'floating' && styles.floating}>
      <View
        style={[
          styles.banner,
          shape !== 'strip' && styles.card,
          action && styles.withAction,
          { backgroundColor: tint(color) },
        ]}
      >
        <Glyph size={18} weight="fill" color={color} />
        <Text variant="label" color={tone} aria-live="polite" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Tappable hitSlop={14} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="rowTitle" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.md, borderRadius: radius.card },
  floating: {
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  // A touch area cannot reach beyond its parent.
  withAction: { minHeight: TOUCH_SIZE },
  message: { flex: 1, fontSize: 13 },
  action: { maxWidth: '40%' },
  actionLabel: { fontSize: 13, textDecorationLine: 'underline' },
}));
