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

/** A unit keeps its number: "Patrol 12" is P12, as P1 would be another unit. */
function initialOf(word: string): string | undefined {
  return /^\d{1,3}$/.test(word) ? word : [...word][0];
}

export function InitialsTile({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  const initials = name.split(/\s+/, 2).map(initialOf);
  return (
    <View style={[styles.tile, styles.round]} aria-hidden>
      <Text variant="rowTitle" color="action" numberOfLines={1} maxFontSizeMultiplier={1.2}>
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
