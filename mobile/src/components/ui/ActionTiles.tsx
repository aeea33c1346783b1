import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing, themed, useColors } from '@/styles/theme';
import type { Icon } from './icons';
import type { Action } from './option';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends Action {
  icon: Icon;
  primary?: boolean;
}

export function ActionTile({ icon: Glyph, label, onPress, primary }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = primary ? 'onAction' : 'text';
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, primary && styles.primary]}
    >
      <Glyph size={24} color={colors[color]} />
      <Text variant="caption" color={color} centered>
        {label}
      </Text>
    </Tappable>
  );
}

export function ActionTiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 6,
    borderRadius: radius.card,
    backgroundColor: colors.tile,
  },
  primary: { backgroundColor: colors.action },
}));
