import { isStaff } from '@muster/domain/accounts/roles';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '@/components/layouts/ConnectionBanner';
import { MagnifyingGlassIcon } from '@/components/ui/icons';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { AlertsBell } from '@/modules/alerts/components/AlertsBell';
import { MODEST_TEXT_SCALE, spacing, useColors, useIsCramped } from '@/styles/theme';
import { useFloatingStyles } from './floatingStyles';

interface Props {
  /** Where the room begins that a side panel leaves. */
  left?: number;
  children: ReactNode;
}

/** Lies over the home map, inside the safe area, and starts with the search bar. */
export function MapOverlay({ left, children }: Props): ReactElement {
  const floating = useFloatingStyles();
  const colors = useColors();
  const isCramped = useIsCramped();
  const me = useMe();
  const insets = useSafeAreaInsets();
  const edges = {
    top: insets.top + spacing.sm,
    left: left ?? insets.left + spacing.lg,
    right: insets.right + spacing.lg,
  };

  return (
    <View style={[styles.overlay, edges]}>
      <View style={floating.spread}>
        <Tappable
          onPress={() => router.push('/search')}
          style={[floating.capsule, floating.column, styles.search]}
        >
          <MagnifyingGlassIcon size={22} color={colors.muted} />
          <Text
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MODEST_TEXT_SCALE}
            style={styles.search}
          >
            {t(isCramped ? 'map.search.title' : 'map.search.label')}
          </Text>
        </Tappable>
        {isStaff(me) && <AlertsBell />}
      </View>
      <View style={floating.column}>
        <ConnectionBanner shape="floating" />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', bottom: spacing.lg, gap: 6, pointerEvents: 'box-none' },
  search: { flex: 1 },
});
