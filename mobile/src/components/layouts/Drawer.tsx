import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/configs/translations';
import { discardQuestion, useConfirm } from '@/hooks/useConfirm';
import { useOnCovered } from '@/hooks/useOnCovered';
import { spacing } from '@/styles/theme';
import { IconButton } from '../ui/IconButton';
import { XIcon } from '../ui/icons';
import { RecordTitle } from '../ui/RecordTitle';
import { OnTypedContext } from '../ui/TextField';
import { DrawerSheet } from './DrawerSheet';

interface Props {
  title: string;
  onClose: () => void;
  /** Whether closing asks first. By default it does once text has been typed. */
  holdsWork?: boolean;
  /** Buttons at the end. Give each `grow`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom drawer as tall as its content. It is open for as long as it is mounted. */
export function Drawer({
  title,
  onClose,
  holdsWork,
  footer,
  children,
}: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();
  const isScreenOnTop = useIsFocused();
  const [hasTyped, setTyped] = useState(false);
  const asksFirst = holdsWork ?? hasTyped;

  async function close(): Promise<void> {
    if (!asksFirst || (await confirm(discardQuestion()))) onClose();
  }

  // A drawer that holds work only hides, and is back when its screen is.
  useOnCovered(() => {
    if (!asksFirst) onClose();
  });
  if (!isScreenOnTop) return null;

  return (
    <DrawerSheet onRequestClose={close} onSwipedAway={asksFirst ? undefined : onClose}>
      <View
        role="dialog"
        aria-modal
        onAccessibilityEscape={close}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={styles.titleRow}>
          <RecordTitle title={title} role="heading" style={styles.title} />
          <IconButton icon={XIcon} color="muted" label={t('common.close')} onPress={close} />
        </View>
        <OnTypedContext value={() => setTyped(true)}>{children}</OnTypedContext>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </DrawerSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
});
