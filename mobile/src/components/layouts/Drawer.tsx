import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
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
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/configs/translations';
import { useBackButton } from '@/hooks/useBackButton';
import { discardQuestion, useConfirm } from '@/hooks/useConfirm';
import { radius, spacing, themed } from '@/styles/theme';
import { IconButton } from '../ui/IconButton';
import { XIcon } from '../ui/icons';
import { InSheetContext } from '../ui/Input';
import { Text } from '../ui/Text';
import { OnTypedContext } from '../ui/TextField';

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
  const styles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const confirm = useConfirm();
  const [hasTyped, setTyped] = useState(false);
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
  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // It also reports the slide away that follows unmounting, when another drawer may be open.
      onDismiss={() => sheet.current && onClose()}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      // Otherwise a screen reader takes the whole sheet for one control.
      accessible={false}
      enablePanDownToClose={!asksFirst}
      backdropComponent={backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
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
          <InSheetContext value>
            <OnTypedContext value={() => setTyped(true)}>{children}</OnTypedContext>
          </InSheetContext>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export const useSheetStyles = themed((colors) => ({
  background: { borderRadius: radius.sheet, backgroundColor: colors.raised },
  handle: { width: 40, backgroundColor: colors.inputBorder, opacity: 0.6 },
  content: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
}));
