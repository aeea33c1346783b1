import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing, themed, useColors, useIsCramped, type ColorName } from '@/styles/theme';
import type { Icon } from './icons';
import { Tappable } from './Tappable';
import { Text } from './Text';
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
  const isCramped = useIsCramped();
  const glyph = Glyph && !isCramped && <Glyph size={24} weight="fill" color={colors[iconColor]} />;
  return (
    <Tappable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={props.disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, isCramped && styles.wrapping, !props.flat && styles.card]}
    >
      {leading ?? glyph}
      <TitleAndDetail title={title} detail={isCramped ? undefined : detail} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
      {isCramped && !!detail && (
        <Text variant="detail" color="muted" style={styles.under}>
          {detail}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  under: { width: '100%' },
  card: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.tile },
  track: { width: 52, padding: 2, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: { width: 28, height: 28, borderRadius: radius.round, backgroundColor: colors.onColor },
}));
