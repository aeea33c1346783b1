import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing, themed, TOUCH_SIZE, useColors } from '@/styles/theme';
import type { Option } from './option';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  options: readonly Option<Value>[];
  chosen: readonly Value[];
  role?: 'radio' | 'checkbox';
  onPress: (value: Value) => void;
}

const CHIP_HEIGHT = 40;

/** A few short choices that wrap onto further lines. */
export function Chips<Value>({
  options,
  chosen,
  role = 'radio',
  onPress,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.group}>
      {options.map(({ value, label, icon: Glyph }) => {
        const isChosen = chosen.includes(value);
        const color = isChosen ? 'onAction' : 'text';
        return (
          <Tappable
            key={String(value)}
            role={role}
            aria-label={label}
            aria-checked={isChosen}
            hitSlop={(TOUCH_SIZE - CHIP_HEIGHT) / 2}
            onPress={() => onPress(value)}
            style={[styles.chip, isChosen && styles.chosen]}
          >
            {Glyph && <Glyph size={18} color={colors[color]} />}
            <Text variant="label" color={color} style={styles.label}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    backgroundColor: colors.tile,
  },
  chosen: { backgroundColor: colors.action },
  label: { flexShrink: 1 },
}));
