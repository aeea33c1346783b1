import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  FLOATING_SHADOW,
  radius,
  themed,
  TOUCH_SIZE,
  useColors,
  type ColorName,
} from '@/styles/theme';
import { Badge } from './Badge';
import type { Icon } from './icons';
import { Tappable } from './Tappable';

interface Props {
  icon: Icon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** On a raised disc, for use over the map. */
  floating?: boolean;
  count?: number;
  disabled?: boolean;
}

export function IconButton(props: Props): ReactElement {
  const { icon: Glyph, label, onPress, color = 'text', floating, count = 0, disabled } = props;
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, floating && styles.floating]}
    >
      <Glyph size={24} color={colors[color]} />
      <View style={styles.badge}>
        <Badge count={count} />
      </View>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  floating: {
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  badge: { position: 'absolute', top: -3, right: -3 },
}));
