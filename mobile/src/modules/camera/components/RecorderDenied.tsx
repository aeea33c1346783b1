import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { MicrophoneSlashIcon, VideoCameraSlashIcon } from '@/components/ui/icons';
import { Empty } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import type { Recorder } from '@/device/camera/types';

interface Props {
  recorder: Recorder;
  /** Given while the system can still show its own prompt. */
  onAsk?: () => void;
}

export function RecorderDenied({ recorder, onAsk }: Props): ReactElement {
  const action = onAsk
    ? { label: t('calls.allow'), onPress: onAsk }
    : { label: t('common.openSettings'), onPress: () => Linking.openSettings() };
  return (
    <Empty
      icon={recorder === 'camera' ? VideoCameraSlashIcon : MicrophoneSlashIcon}
      title={t(`calls.denied.${recorder}.title`)}
      message={t(`calls.denied.${recorder}.message`)}
      action={action}
    />
  );
}
