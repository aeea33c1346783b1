import type { ReactElement } from 'react';
import { PermissionsAndroid, Platform, StyleSheet, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView, type MediaStream } from 'react-native-webrtc';
import { isScreenHeld } from '../keepAwake/native';
import type { Connection, StreamViewProps, WebrtcAdapter } from './types';

const RING_VIBRATION_MS = [0, 1000, 1500];
const NO_VIBRATION = 0;
const UNTIL_STOPPED = -1;
const ANDROID_12 = 31;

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

/** Refusing costs only the use of a Bluetooth headset or a vehicle's speakers. */
async function askForBluetooth(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12) {
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  }
}

function setSpeaker(isOn: boolean): void {
  InCallManager.setForceSpeakerphoneOn(isOn);
  if (isOn || Platform.OS !== 'android') return;
  // Android has now forced the earpiece. It takes the last of these that is connected instead.
  void InCallManager.chooseAudioRoute('WIRED_HEADSET');
  void InCallManager.chooseAudioRoute('BLUETOOTH');
}

// A broadcast can be watched during a call, and the library has one audio session for both.
let listeners = 0;

export const nativeWebrtc: WebrtcAdapter = {
  StreamView,

  async capture(video) {
    await askForBluetooth();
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

  setSpeaker,
};
