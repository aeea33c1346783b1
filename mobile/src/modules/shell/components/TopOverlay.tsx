import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/styles/theme';

/** Stacks the cards that lie over every screen, so that none hides another. */
export function TopOverlay({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.overlay, { top }]}>{children}</View>;
}

const styles = StyleSheet.create({
  // The foot of the screen is left to hazard warnings and confirmations.
  overlay: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    maxHeight: '65%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    pointerEvents: 'box-none',
  },
});
