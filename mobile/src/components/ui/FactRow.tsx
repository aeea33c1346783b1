import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fonts, spacing, themed } from '@/styles/theme';
import { Text } from './Text';

export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text variant="label" color="muted" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  label: { maxWidth: '50%', fontFamily: fonts.regular },
  value: { flex: 1, textAlign: 'right' },
}));
