import type { ReactElement } from 'react';
import { StyleSheet, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView, type MediaStream } from 'react-native-webrtc';
import { isScreenHeld } from '../keepAwake/native';
import type { Connection, StreamViewProps, WebrtcAdapter } from './types';

const RING_VIBRATION_MS = [0, 1000, 1500];
const NO_VIBRATION = 0;
const UNTIL_STOPPED = -1;

function StreamView({ stream, fit, isMirrored, isOnTop }: StreamViewProps): ReactElement {
  return (
    <RTCView
      streamURL={(stream as MediaStream).toURL()}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isOnTop ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

// A broadcast can be watched during a call, and the library has one audio session for both.
let listeners = 0;

export const nativeWebrtc: WebrtcAdapter = {
  StreamView,

  async capture(video) {
    const stream = await mediaDevices.getUserMedia({ audio: true, video });
    // Here a track's `stop` only disables it. `release` is what frees the hardware.
    return { stream, release: () => stream.release() };
  },

  // The library ships without the types of its event handlers.
  connect: (iceServers) => new RTCPeerConnection({ iceServers }) as unknown as Connection,

  ring(tone) {
    if (tone === 'ringback') {
      InCallManager.startRingback('_DTMF_');
      return () => InCallManager.stopRingback();
    }
    // The library's own vibration does not repeat on iOS.
    InCallManager.startRingtone('_DEFAULT_', NO_VIBRATION, 'default', UNTIL_STOPPED);
    Vibration.vibrate(RING_VIBRATION_MS, true);
    return () => {
      InCallManager.stopRingtone();
      Vibration.cancel();
    };
  },

  routeSound(media) {
    listeners += 1;
    if (listeners === 1) InCallManager.start({ media });
    return () => {
      listeners -= 1;
      if (listeners > 0) return;
      InCallManager.stop();
      // Stopping lets the screen sleep, even while an incident keeps it awake.
      if (isScreenHeld()) InCallManager.setKeepScreenOn(true);
    };
  },

  setSpeaker: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
};
