import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing, themed } from '@/styles/theme';

interface Props {
  control: ReactNode;
  children: ReactElement;
}

/** Puts a button beside a row. Inside it, a screen reader could not reach the button. */
export function RowWithControl({ control, children }: Props): ReactElement {
  const styles = useStyles();
  if (!control) return children;
  return (
    <View style={styles.pair}>
      <View style={styles.row}>{children}</View>
      <View style={styles.control}>{control}</View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  pair: { flexDirection: 'row' },
  row: { flex: 1 },
  control: {
    maxWidth: '42%',
    justifyContent: 'center',
    marginLeft: -spacing.xl,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
