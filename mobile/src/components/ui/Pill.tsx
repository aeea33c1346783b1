import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tint, useColors, type Tone } from '@/styles/theme';
import type { Icon } from './icons';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: Icon;
}

export function Pill({ label, tone, icon: Glyph }: PillProps): ReactElement {
  const color = useColors()[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint(color) }]}>
      {Glyph && <Glyph size={14} weight="fill" color={color} />}
      <Text variant="pill" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
