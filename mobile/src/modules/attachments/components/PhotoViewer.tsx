import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCoverScreens } from '@/components/layouts/BehindDrawers';
import { IconButton } from '@/components/ui/IconButton';
import { TrashIcon, XIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useBackButton } from '@/hooks/useBackButton';
import { useOnCovered } from '@/hooks/useOnCovered';
import { useSetStored, useStored } from '@/hooks/useStored';
import type { StoreDefinition } from '@/store/stores';
import { spacing, themed } from '@/styles/theme';
import { ServerPhoto, type PhotoProps } from './ServerPhoto';
import { Zoomable } from './Zoomable';

interface Props extends PhotoProps {
  onClose: () => void;
  onRemove?: () => void;
}

const viewerStore: StoreDefinition<{ viewed: Props | null }> = {
  name: 'photoViewer',
  keep: 'memory',
  initial: { viewed: null },
};

/** One photo on the whole screen. It is open for as long as it is mounted. */
export function PhotoViewer(props: Props): null {
  const setViewer = useSetStored(viewerStore);
  useOnCovered(props.onClose);
  useEffect(() => {
    setViewer({ viewed: props });
    return () => setViewer({ viewed: null });
  }, [props, setViewer]);
  return null;
}

function WholePhoto({ onClose, onRemove, ...photo }: Props): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  useBackButton(onClose);
  useCoverScreens(true);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.ground]}
    >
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
    </View>
  );
}

/** Draws a `PhotoViewer`'s photo, at the root. A native modal would cover warnings and emergencies. */
export function ViewedPhoto(): ReactElement | null {
  const viewed = useStored(viewerStore, (state) => state.viewed);
  return viewed && <WholePhoto {...viewed} />;
}

const useStyles = themed((colors) => ({
  ground: { backgroundColor: colors.ground },
  photo: { flex: 1, borderRadius: 0, backgroundColor: colors.ground },
  buttons: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
}));
