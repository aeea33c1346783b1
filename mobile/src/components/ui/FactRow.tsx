import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fonts, spacing, themed, useIsCramped } from '@/styles/theme';
import { Text } from './Text';

export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  const isBeside = !useIsCramped();
  return (
    <View accessible style={[styles.row, isBeside && styles.sideBySide]}>
      <Text variant="label" color="muted" style={[styles.label, isBeside && styles.left]}>
        {label}
      </Text>
      <Text variant="label" selectable style={isBeside && styles.right}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: {
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  sideBySide: { flexDirection: 'row', gap: spacing.lg },
  label: { fontFamily: fonts.regular },
  left: { maxWidth: '50%' },
  right: { flex: 1, textAlign: 'right' },
}));
