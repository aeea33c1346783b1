import type { ReactElement } from 'react';
import {
  CameraRotateIcon,
  MicrophoneIcon,
  MicrophoneSlashIcon,
  PhoneDisconnectIcon,
  SpeakerHighIcon,
  StopIcon,
  VideoCameraIcon,
  VideoCameraSlashIcon,
} from '@/components/ui/icons';
import { t } from '@/configs/translations';
import type { Line } from '../line';
import { RoundControl } from './RoundControl';
import { StageRow } from './Stage';

export function Controls({ line, onEnd }: { line: Line; onEnd: () => void }): ReactElement {
  const { controls, dialled, myStream, hasCamera, isMuted, isCameraOn, isSpeakerOn } = line;
  const isCall = dialled.kind !== 'broadcast';
  return (
    <StageRow>
      <RoundControl
        icon={isMuted ? MicrophoneSlashIcon : MicrophoneIcon}
        label={t('calls.mute')}
        isOn={isMuted}
        onPress={() => controls.send({ isMuted: !isMuted })}
      />
      {isCall && hasCamera && (
        <RoundControl
          icon={isCameraOn ? VideoCameraIcon : VideoCameraSlashIcon}
          label={t('calls.camera')}
          isOn={isCameraOn}
          onPress={() => controls.send({ isCameraOn: !isCameraOn })}
        />
      )}
      {hasCamera && (
        <RoundControl
          icon={CameraRotateIcon}
          label={t('calls.flip')}
          disabled={!isCameraOn}
          onPress={() => controls.flip()}
        />
      )}
      {isCall && (
        <RoundControl
          icon={SpeakerHighIcon}
          label={t('calls.speaker')}
          isOn={isSpeakerOn}
          disabled={!myStream}
          onPress={() => controls.setSpeaker(!isSpeakerOn)}
        />
      )}
      <RoundControl
        destructive
        icon={isCall ? PhoneDisconnectIcon : StopIcon}
        label={t(isCall ? 'calls.hangUp' : 'broadcast.end')}
        onPress={onEnd}
      />
    </StageRow>
  );
}
