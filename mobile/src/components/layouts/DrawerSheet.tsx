import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/hooks/useBackButton';
import { spacing } from '@/styles/theme';
import { useCoverScreens } from './BehindDrawers';
import { SheetBackground, SheetGrip } from './SheetParts';
import { SheetScrollView } from './SheetScrollView';

const WIDEST = 560;

interface Props {
  /** For Android's Back and a press beside the sheet. The sheet stays until it is unmounted. */
  onRequestClose: () => void;
  /** Without it, the sheet cannot be swiped away. */
  onSwipedAway?: () => void;
  children: ReactNode;
}

/** A press leaves the sheet open, at index 0, as closing may have to be confirmed. */
function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      pressBehavior={0}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
    />
  );
}

/** The sheet that carries a drawer over every screen, for as long as it is mounted. */
export function DrawerSheet({ onRequestClose, onSwipedAway, children }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const [hasRisen, setRisen] = useState(false);

  // The sheet remounts its backdrop whenever it is given another, so this one must stay the same.
  const latestClose = useRef(onRequestClose);
  useEffect(() => {
    latestClose.current = onRequestClose;
  });
  const backdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <Backdrop {...props} onPress={() => latestClose.current()} />
    ),
    [],
  );

  useBackButton(onRequestClose);
  useCoverScreens(hasRisen);
  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // It also reports the slide away that follows unmounting, when another drawer may be open.
      onDismiss={() => sheet.current && onSwipedAway?.()}
      onChange={() => setRisen(true)}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      // Otherwise a screen reader takes the whole sheet for one control.
      accessible={false}
      enablePanDownToClose={onSwipedAway !== undefined}
      backdropComponent={backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetGrip}
      style={{ marginHorizontal: Math.max(width - WIDEST, 0) / 2 }}
    >
      <SheetScrollView>{children}</SheetScrollView>
    </BottomSheetModal>
  );
}
