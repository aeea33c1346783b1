import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing, themed, useColors, useIsCramped, type ColorName } from '@/styles/theme';
import { CaretRightIcon, type Icon } from './icons';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { TitleAndDetail } from './TitleAndDetail';

interface Props {
  title: string;
  detail?: string;
  detailLines?: number;
  icon?: Icon;
  iconColor?: ColorName;
  /** Takes the icon's place. */
  leading?: ReactNode;
  /** Takes the place of the caret that a row with `onPress` has. */
  trailing?: ReactNode;
  /** Goes under the text, as pills do. */
  children?: ReactNode;
  onPress?: () => void;
}

/** A flat list row that runs from edge to edge. */
export function Row({ icon, iconColor, leading, trailing, onPress, ...text }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const wraps = useIsCramped() && !!trailing;
  const rowStyle = [styles.row, wraps && styles.wrapping];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={iconColor} />)}
      <TitleAndDetail {...text} />
      {trailing ? (
        <View style={wraps ? styles.under : styles.trailing}>{trailing}</View>
      ) : (
        onPress && <CaretRightIcon size={18} color={colors.muted} />
      )}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} style={rowStyle}>
      {content}
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
  under: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  trailing: { maxWidth: '42%', alignItems: 'flex-end', gap: spacing.xs },
}));
