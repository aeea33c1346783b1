import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from '@/components/ui/icons';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { MODEST_TEXT_SCALE, spacing, TOUCH_SIZE, useColors, type Tone } from '@/styles/theme';
import { useFloatingStyles } from './floatingStyles';

const HEIGHT = 32;

interface Props {
  icon: Icon;
  tone: Tone;
  label: string;
  /** The title of the screen that it opens, for a screen reader. */
  hint: string;
  onPress: () => void;
}

/** A state that floats over the map. Its words take the tone only when something is amiss. */
export function MapChip({ icon: Glyph, tone, label, hint, onPress }: Props): ReactElement {
  const floating = useFloatingStyles();
  const colors = useColors();
  return (
    <Tappable
      accessibilityHint={hint}
      hitSlop={(TOUCH_SIZE - HEIGHT) / 2}
      onPress={onPress}
      style={[floating.capsule, styles.chip]}
    >
      <Glyph size={18} weight="fill" color={colors[tone]} />
      <Text
        variant="label"
        color={tone === 'action' ? 'text' : tone}
        maxFontSizeMultiplier={MODEST_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', minHeight: HEIGHT, gap: 6, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
