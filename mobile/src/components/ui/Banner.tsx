import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  FLOATING_SHADOW,
  radius,
  spacing,
  themed,
  tint,
  TOUCH_SIZE,
  useColors,
  useIsCramped,
  type Tone,
} from '@/styles/theme';
import type { Icon } from './icons';
import type { Action } from './option';
import { Tappable } from './Tappable';
import { ModestText, Text } from './Text';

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
  const isCramped = useIsCramped();
  // Only a card scrolls away. The others take their room from the screen for as long as they show.
  const Sizing = shape === 'card' ? Fragment : ModestText;
  return (
    <View style={shape === 'floating' && styles.floating}>
      <View
        style={[
          styles.banner,
          isCramped && styles.stacked,
          shape !== 'strip' && styles.card,
          action && styles.withAction,
          { backgroundColor: tint(color) },
        ]}
      >
        {!isCramped && <Glyph size={18} weight="fill" color={color} />}
        <Sizing>
          <Text
            variant="label"
            color={tone}
            aria-live="polite"
            style={[styles.message, !isCramped && styles.fill]}
          >
            {message}
          </Text>
          {action && (
            <Tappable
              hitSlop={14}
              onPress={() => action.onPress()}
              style={!isCramped && styles.action}
            >
              <Text variant="rowTitle" color={tone} style={styles.actionLabel}>
                {action.label}
              </Text>
            </Tappable>
          )}
        </Sizing>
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
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.md, borderRadius: radius.card },
  floating: {
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  // A touch area cannot reach beyond its parent.
  withAction: { minHeight: TOUCH_SIZE },
  message: { fontSize: 13 },
  fill: { flex: 1 },
  action: { maxWidth: '40%' },
  actionLabel: { fontSize: 13, textDecorationLine: 'underline' },
}));
