import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { TrashIcon, XIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useOnCovered } from '@/hooks/useOnCovered';
import { OpenWarnings } from '@/modules/warnings/components/Warnings';
import { spacing, themed } from '@/styles/theme';
import { ServerPhoto, type PhotoProps } from './ServerPhoto';
import { Zoomable } from './Zoomable';

interface Props extends PhotoProps {
  onClose: () => void;
  onRemove?: () => void;
}

/** One photo on the whole screen. It is open for as long as it is mounted. */
export function PhotoViewer({ onClose, onRemove, ...photo }: Props): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  useOnCovered(onClose);
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Zoomable>
          <ServerPhoto {...photo} fit="contain" style={styles.photo} />
        </Zoomable>
        <View style={[styles.buttons, { top, left, right }]}>
          <IconButton floating icon={XIcon} label={t('common.close')} onPress={onClose} />
          {onRemove && (
            <IconButton
              floating
              icon={TrashIcon}
              color="danger"
              label={t('attachments.removePhoto')}
              onPress={onRemove}
            />
          )}
        </View>
      </GestureHandlerRootView>
      {/* A modal covers all else, and a hazard's warning must never be covered. */}
      <OpenWarnings />
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  photo: { flex: 1, borderRadius: 0, backgroundColor: colors.ground },
  buttons: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
}));
