import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles/theme';
import type { Action } from './option';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  action?: Action;
  /** Brings its own margins, to stand among rows that run from edge to edge. */
  inset?: boolean;
}

export function SectionTitle({ title, action, inset }: Props): ReactElement {
  return (
    <View style={[styles.row, inset && styles.inset]}>
      <Text variant="rowTitle" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Tappable hitSlop={14} onPress={() => action.onPress()}>
          <Text variant="rowTitle" color="action">
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inset: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  title: { flex: 1 },
});
