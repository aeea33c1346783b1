import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing, themed, useColors, type ColorName } from '@/styles/theme';
import type { Icon } from './icons';
import { Tappable } from './Tappable';
import { TitleAndDetail } from './TitleAndDetail';

interface Props {
  title: string;
  detail?: string;
  icon?: Icon;
  iconColor?: ColorName;
  /** Takes the icon's place. */
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Without the tinted card, for long lists of switches. */
  flat?: boolean;
  disabled?: boolean;
}

/** The whole row is the switch, as a bare one is too small for a glove. */
export function SwitchRow(props: Props): ReactElement {
  const { title, detail, icon: Glyph, iconColor = 'muted', leading, value, onChange } = props;
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={props.disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, !props.flat && styles.card]}
    >
      {leading ?? (Glyph && <Glyph size={24} weight="fill" color={colors[iconColor]} />)}
      <TitleAndDetail title={title} detail={detail} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  card: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.tile },
  track: { width: 52, padding: 2, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: { width: 28, height: 28, borderRadius: radius.round, backgroundColor: colors.onColor },
}));
