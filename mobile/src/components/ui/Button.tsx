import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  radius,
  spacing,
  themed,
  TOUCH_SIZE,
  useColors,
  useIsCramped,
  useTextScale,
  type ColorName,
} from '@/styles/theme';
import type { Icon } from './icons';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LABEL_COLORS = {
  filled: 'onAction',
  outline: 'action',
  plain: 'action',
  danger: 'onColor',
} satisfies Record<string, ColorName>;

// With less room each than this, buttons that share a row go under one another.
const NARROWEST_SHARE = 130;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: Icon;
  busy?: boolean;
  disabled?: boolean;
  rounded?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'filled', icon: Glyph, busy, disabled, rounded, grow } = props;
  const styles = useStyles();
  const color = useColors()[LABEL_COLORS[variant]];
  const evenShare = NARROWEST_SHARE * useTextScale();
  // Where even shares cannot fit, short labels still stand side by side.
  const share = [styles.grow, !useIsCramped() && { flexBasis: evenShare }];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], rounded && styles.rounded, grow && share]}
    >
      {busy ? <ActivityIndicator color={color} /> : Glyph && <Glyph size={22} color={color} />}
      <Text variant="button" color={LABEL_COLORS[variant]} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  filled: { backgroundColor: colors.action },
  outline: { borderWidth: 1, borderColor: colors.action },
  plain: { minHeight: TOUCH_SIZE, paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.alarm },
  rounded: { borderRadius: radius.round },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
