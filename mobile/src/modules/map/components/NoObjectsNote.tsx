import { isStaff } from '@muster/domain/accounts/roles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useIsCopyLoaded } from '@/hooks/useIsCopyLoaded';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { connectionStore, freshnessStore } from '@/store/connection';
import { radius, spacing } from '@/styles/theme';
import { objectIndex } from '../objectIndex';
import { useFloatingStyles } from './floatingStyles';

/** Says why the map is bare: its objects are on their way, or there are none. */
export function NoObjectsNote(): ReactElement | null {
  const floating = useFloatingStyles();
  const me = useMe();
  const isEmpty = useStore(objectIndex(useServices()), (indexed) => indexed.isEmpty);
  const isCaughtUp = useStored(freshnessStore, (freshness) => freshness.isCaughtUp);
  const isStarting = useStored(connectionStore, ({ status }) => status === 'connecting');
  const isLoaded = useIsCopyLoaded();
  const isOffline = useIsOffline();
  if (!isEmpty || (isOffline && !isCaughtUp)) return null;

  const emptyText = t(isStaff(me) ? 'map.empty' : 'map.emptyForResidents');
  return (
    <View style={[floating.capsule, styles.note]}>
      <Text variant="label" centered aria-live="polite" style={styles.text}>
        {isLoaded && isCaughtUp && !isStarting ? emptyText : t('map.loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignSelf: 'flex-end', paddingVertical: spacing.sm, borderRadius: radius.card },
  text: { flexShrink: 1 },
});
