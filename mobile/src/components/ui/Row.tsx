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
  /** A button of its own, which a screen reader could not reach inside a row with `onPress`. */
  control?: ReactNode;
  /** Goes under the text, as pills do. */
  children?: ReactNode;
  onPress?: () => void;
}

/** A flat list row that runs from edge to edge. */
export function Row(props: Props): ReactElement {
  const { icon, iconColor, leading, trailing, control, onPress, ...text } = props;
  const styles = useStyles();
  const colors = useColors();
  const isCramped = useIsCramped();
  const wraps = isCramped && !!trailing;
  const bodyStyle = [styles.body, !isCramped && styles.fill, wraps && styles.wrapping];
  const caret = onPress && !control && <CaretRightIcon size={18} color={colors.muted} />;
  const body = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={iconColor} />)}
      <TitleAndDetail {...text} />
      {trailing ? <View style={wraps ? styles.under : styles.trailing}>{trailing}</View> : caret}
    </>
  );

  return (
    <View style={[styles.row, !isCramped && styles.sideBySide]}>
      {onPress ? (
        <Tappable onPress={() => onPress()} style={bodyStyle}>
          {body}
        </Tappable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {!!control && <View style={isCramped ? styles.controlUnder : styles.control}>{control}</View>}
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  body: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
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
  control: { maxWidth: '42%', marginLeft: -spacing.sm, paddingRight: spacing.lg },
  controlUnder: { alignSelf: 'flex-end', paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
