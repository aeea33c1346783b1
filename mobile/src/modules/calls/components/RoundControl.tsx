import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Icon } from '@/components/ui/icons';
import type { Action } from '@/components/ui/option';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, spacing, themed, useColors } from '@/styles/theme';

interface Props extends Action {
  icon: Icon;
  /** Makes it a switch. */
  isOn?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export function RoundControl(props: Props): ReactElement {
  const { icon: Glyph, label, onPress, isOn, destructive, disabled } = props;
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View style={[styles.disc, isOn && styles.on, destructive && styles.destructive]}>
        <Glyph size={26} weight="fill" color={isOn ? colors.ground : colors.onColor} />
      </View>
      <Text variant="caption" color="muted" centered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  control: { flex: 1, maxWidth: 96, alignItems: 'center', gap: spacing.xs },
  disc: { padding: 15, borderRadius: radius.round, backgroundColor: colors.tile },
  on: { backgroundColor: colors.text },
  destructive: { backgroundColor: colors.alarm },
}));
