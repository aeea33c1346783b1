import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { FLOATING_SHADOW, radius, spacing, themed, TOUCH_SIZE, useColors } from '@/styles/theme';
import { useReadiness } from '../hooks/useReadiness';

const CHIP_HEIGHT = 32;

export function ReadinessChip(): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const readiness = useReadiness();
  if (!readiness) return null;

  const { icon: Glyph, tone, summary } = readiness;
  return (
    <Tappable
      accessibilityHint={t('warnings.readiness.title')}
      hitSlop={(TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onPress={() => router.push('/warnings')}
      style={styles.chip}
    >
      <Glyph size={18} weight="fill" color={colors[tone]} />
      <Text variant="label" color={summary === 'on' ? 'text' : tone} maxFontSizeMultiplier={1.4}>
        {t(`warnings.chip.${summary}`)}
      </Text>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
}));
