import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { VideoCameraSlashIcon } from '@/components/ui/icons';
import { Empty } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import type { Facing } from '@/device/camera/types';
import { useServices } from '@/hooks/useServices';
import { themed } from '@/styles/theme';

interface Props {
  facing?: Facing;
  /** Drawn over the picture, and only while there is one. */
  children?: ReactNode;
}

/** Covers its parent with the camera's picture. It lets the camera go while its screen is hidden. */
export function CameraFeed({ facing = 'back', children }: Props): ReactElement | null {
  const { Viewfinder } = useServices().device.camera;
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [hasFailed, setFailed] = useState(false);

  if (!isFocused) return null;
  if (!hasFailed) {
    return (
      <>
        <Viewfinder facing={facing} onError={() => setFailed(true)} />
        {children}
      </>
    );
  }
  return (
    <View style={styles.notice}>
      <Empty
        icon={VideoCameraSlashIcon}
        title={t('calls.cameraFailed')}
        message={t('calls.cameraFailedMessage')}
        action={{ label: t('common.tryAgain'), onPress: () => setFailed(false) }}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  notice: { position: 'absolute', inset: 0, backgroundColor: colors.ground },
}));
