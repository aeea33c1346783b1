import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CloudArrowUpIcon, CloudWarningIcon } from '@/components/ui/icons';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useSyncCounts } from '@/modules/sync/hooks/useSyncCounts';
import { spacing, useColors } from '@/styles/theme';
import { useFloatingStyles } from './floatingStyles';

export function UnsentChip(): ReactElement | null {
  const floating = useFloatingStyles();
  const colors = useColors();
  const { waiting, stuck } = useSyncCounts();
  if (waiting + stuck === 0) return null;

  const Glyph = stuck > 0 ? CloudWarningIcon : CloudArrowUpIcon;
  const tone = stuck > 0 ? 'danger' : 'pending';
  return (
    <Tappable
      hitSlop={spacing.sm}
      onPress={() => router.push('/sync')}
      style={[floating.capsule, styles.chip]}
    >
      <Glyph size={18} weight="fill" color={colors[tone]} />
      <Text variant="label" color={tone}>
        {stuck > 0 ? t('map.stuck', { count: stuck }) : t('map.unsent', { count: waiting })}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: 32, gap: 6, paddingHorizontal: spacing.md },
});
