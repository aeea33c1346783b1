import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetStyles } from '@/components/layouts/Drawer';
import { InSheetContext } from '@/components/ui/Input';
import { Tappable } from '@/components/ui/Tappable';
import { t } from '@/configs/translations';
import { radius, spacing, themed } from '@/styles/theme';
import { useHomeLayout } from '../hooks/useHomeLayout';
import { useSelect } from '../hooks/useSelection';

/** Also a button, for those who cannot swipe the sheet away. */
function Handle(): ReactElement {
  const styles = useStyles();
  const sheetStyles = useSheetStyles();
  const select = useSelect();
  return (
    <Tappable
      aria-label={t('common.close')}
      hitSlop={spacing.md}
      onPress={() => select(null)}
      style={styles.handle}
    >
      <View style={[sheetStyles.handle, styles.grip]} />
    </Tappable>
  );
}

/** Rises over the lower part of the map, which stays usable, and can be pulled up to read on. */
export function MapSheet({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const sheetStyles = useSheetStyles();
  const { top } = useSafeAreaInsets();
  const { sheetHeight } = useHomeLayout();
  const snapPoints = useMemo(() => [sheetHeight], [sheetHeight]);
  const select = useSelect();

  return (
    <BottomSheet
      snapPoints={snapPoints}
      topInset={top + spacing.xs}
      enablePanDownToClose
      onClose={() => select(null)}
      keyboardBlurBehavior="restore"
      accessible={false}
      handleComponent={Handle}
      backgroundStyle={[sheetStyles.background, styles.background]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View onAccessibilityEscape={() => select(null)} style={styles.content}>
          <InSheetContext value>{children}</InSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = themed(() => ({
  background: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.16)',
  },
  handle: { alignSelf: 'center', paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  grip: { height: 4, borderRadius: radius.round },
  content: { paddingBottom: spacing.lg },
}));
