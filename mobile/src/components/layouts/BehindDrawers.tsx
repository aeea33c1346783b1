import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetStored, useStored } from '@/hooks/useStored';
import type { StoreDefinition } from '@/store/stores';

const drawersStore: StoreDefinition<{ count: number }> = {
  name: 'drawers',
  keep: 'memory',
  initial: { count: 0 },
};

export function useCoverScreens(isCovering: boolean): void {
  const setDrawers = useSetStored(drawersStore);
  useEffect(() => {
    if (!isCovering) return;
    setDrawers(({ count }) => ({ count: count + 1 }));
    // Signing out empties every store before the drawer that asked about it has gone.
    return () => setDrawers(({ count }) => ({ count: Math.max(count - 1, 0) }));
  }, [isCovering, setDrawers]);
}

/** Keeps a screen reader out of the screens while a drawer covers them. */
export function BehindDrawers({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useStored(drawersStore, ({ count }) => count > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
