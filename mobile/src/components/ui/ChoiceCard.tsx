import type { ReactElement, ReactNode } from 'react';
import { radius, spacing, themed, useColors } from '@/styles/theme';
import { CheckCircleIcon, CheckSquareIcon, CircleIcon, SquareIcon, type Icon } from './icons';
import { Tappable } from './Tappable';
import { TitleAndDetail } from './TitleAndDetail';

const MARKS = {
  radio: { on: CheckCircleIcon, off: CircleIcon },
  checkbox: { on: CheckSquareIcon, off: SquareIcon },
};

interface Props {
  title: string;
  detail?: string;
  icon?: Icon;
  /** Takes the icon's place. */
  leading?: ReactNode;
  role?: keyof typeof MARKS;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function ChoiceCard(props: Props): ReactElement {
  const { title, detail, icon: Glyph, leading, role = 'radio', checked, disabled, onPress } = props;
  const styles = useStyles();
  const colors = useColors();
  const Mark = checked ? MARKS[role].on : MARKS[role].off;
  return (
    <Tappable
      role={role}
      aria-label={title}
      aria-checked={checked}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.card, checked && styles.checked]}
    >
      {leading ?? (Glyph && <Glyph size={24} color={colors.muted} />)}
      <TitleAndDetail title={title} detail={detail} />
      <Mark
        size={24}
        weight={checked ? 'fill' : 'regular'}
        color={checked ? colors.action : colors.muted}
      />
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  checked: { borderColor: colors.action, boxShadow: `inset 0 0 0 1px ${colors.action}` },
}));
