import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themed, TOUCH_SIZE, useColors, type ColorName } from '@/styles/theme';
import type { Icon } from './icons';
import { Text } from './Text';

export function Tile({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().tile}>{children}</View>;
}

export function IconTile({
  icon: Glyph,
  color = 'muted',
}: {
  icon: Icon;
  color?: ColorName;
}): ReactElement {
  const colors = useColors();
  return (
    <Tile>
      <Glyph size={24} weight="fill" color={colors[color]} />
    </Tile>
  );
}

export function InitialsTile({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  const initials = name.split(/\s+/, 2).map(([letter]) => letter);
  return (
    <View style={[styles.tile, styles.round]} aria-hidden>
      <Text variant="rowTitle" color="action" maxFontSizeMultiplier={1.2}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.tile,
  },
  round: { borderRadius: radius.round },
}));
