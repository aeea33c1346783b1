import BottomSheet from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetBackground, SheetGrip } from '@/components/layouts/SheetParts';
import { SheetScrollView } from '@/components/layouts/SheetScrollView';
import { Tappable } from '@/components/ui/Tappable';
import { t } from '@/configs/translations';
import { spacing } from '@/styles/theme';
import { useHomeLayout } from '../hooks/useHomeLayout';
import { useSelect } from '../hooks/useSelection';

/** Also a button, for those who cannot swipe the sheet away. */
function Handle(): ReactElement {
  const select = useSelect();
  return (
    <Tappable
      aria-label={t('common.close')}
      hitSlop={spacing.md}
      onPress={() => select(null)}
      style={styles.handle}
    >
      <SheetGrip />
    </Tappable>
  );
}

interface Props {
  /** A sheet with little in it stays lower than usual. */
  onContentHeight: (height: number) => void;
  children: ReactNode;
}

/** Rises over the lower part of the map, which stays usable, and can be pulled up to read on. */
export function MapSheet({ onContentHeight, children }: Props): ReactElement {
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
      backgroundComponent={SheetBackground}
    >
      <SheetScrollView>
        <View
          onAccessibilityEscape={() => select(null)}
          onLayout={({ nativeEvent }) => onContentHeight(nativeEvent.layout.height)}
          style={styles.content}
        >
          {children}
        </View>
      </SheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  handle: { alignSelf: 'center', paddingHorizontal: spacing.xl },
  content: { paddingBottom: spacing.lg },
});
