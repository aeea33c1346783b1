import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { SirenIcon, type Icon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import {
  FLOATING_SHADOW,
  MODEST_TEXT_SCALE,
  radius,
  spacing,
  themed,
  useColors,
} from '@/styles/theme';

interface Props {
  title: string;
  icon?: Icon;
  /** Give each `grow`. */
  buttons: ReactNode;
  children: ReactNode;
}

export function AlarmCard(props: Props): ReactElement {
  const { title, icon: Glyph = SirenIcon, buttons, children } = props;
  const styles = useStyles();
  const colors = useColors();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Glyph size={28} weight="fill" color={colors.onColor} />
        <Text
          variant="header"
          color="onColor"
          role="heading"
          maxFontSizeMultiplier={MODEST_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.alarm,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.alarm,
  },
  title: { flex: 1 },
  body: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
}));
