import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, spacing, themed, useColors } from '@/styles/theme';
import type { Icon } from './icons';
import type { Action } from './option';
import { Tappable } from './Tappable';
import { Text } from './Text';

const GLYPH_SIZE = 24;

interface Props extends Action {
  icon: Icon;
  primary?: boolean;
  busy?: boolean;
}

export function ActionTile({ icon: Glyph, label, onPress, primary, busy }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = primary ? 'onAction' : 'text';
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      style={[styles.tile, primary && styles.primary]}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} style={styles.spinner} />
      ) : (
        <Glyph size={GLYPH_SIZE} color={colors[color]} />
      )}
      <Text variant="caption" color={color} centered style={styles.label}>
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

    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 6,
    borderRadius: radius.card,
    backgroundColor: colors.tile,
  },
  primary: { backgroundColor: colors.action },
  spinner: { height: GLYPH_SIZE },
  // Tiles come out equally wide, unless a long word needs more.
  label: { minWidth: 52 },
}));
