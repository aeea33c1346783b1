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
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/configs/translations';
import { useBackButton } from '@/hooks/useBackButton';
import { discardQuestion, useConfirm } from '@/hooks/useConfirm';
import { spacing } from '@/styles/theme';
import { IconButton } from '../ui/IconButton';
import { XIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { OnTypedContext } from '../ui/TextField';
import { useCoverScreens } from './BehindDrawers';
import { SheetBackground, SheetGrip } from './SheetParts';
import { SheetScrollView } from './SheetScrollView';

const WIDEST = 560;

interface Props {
  title: string;
  onClose: () => void;
  /** Whether closing asks first. By default it does once text has been typed. */
  holdsWork?: boolean;
  /** Buttons at the end. Give each `grow`. */
  footer?: ReactNode;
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

/** A bottom drawer as tall as its content. It is open for as long as it is mounted. */
export function Drawer({ title, onClose, holdsWork, footer, children }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const confirm = useConfirm();
  const [hasTyped, setTyped] = useState(false);
  const [hasRisen, setRisen] = useState(false);
  const asksFirst = holdsWork ?? hasTyped;

  async function close(): Promise<void> {
    if (!asksFirst || (await confirm(discardQuestion()))) onClose();
  }

  // The sheet remounts its backdrop whenever it is given another, so this one must stay the same.
  const latestClose = useRef(close);
  useEffect(() => {
    latestClose.current = close;
  });
  const backdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <Backdrop {...props} onPress={() => latestClose.current()} />
    ),
    [],
  );

  useBackButton(close);
  useCoverScreens(hasRisen);
  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // It also reports the slide away that follows unmounting, when another drawer may be open.
      onDismiss={() => sheet.current && onClose()}
      onChange={() => setRisen(true)}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      // Otherwise a screen reader takes the whole sheet for one control.
      accessible={false}
      enablePanDownToClose={!asksFirst}
      backdropComponent={backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetGrip}
      style={{ marginHorizontal: Math.max(width - WIDEST, 0) / 2 }}
    >
      <SheetScrollView>
        <View
          role="dialog"
          aria-modal
          onAccessibilityEscape={close}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.titleRow}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={XIcon} color="muted" label={t('common.close')} onPress={close} />
          </View>
          <OnTypedContext value={() => setTyped(true)}>{children}</OnTypedContext>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
});
