import type { Connection, WebrtcAdapter } from '@/device/webrtc/types';
import { StreamVideo } from './StreamVideo';

// A browser has no ringtone, and one place to play sound.
const doNothing = (): void => {};

export const previewWebrtc: WebrtcAdapter = {
  StreamView: StreamVideo,

  async capture(video) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video });
    return { stream, release: () => stream.getTracks().forEach((track) => track.stop()) };
  },

  connect(iceServers) {
    const connection = new RTCPeerConnection({ iceServers });
    const speaker = Object.assign(new Audio(), { autoplay: true });
    connection.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') speaker.srcObject = new MediaStream([track]);
    });
    return connection as unknown as Connection;
  },

  ring: () => doNothing,
  routeSound: () => doNothing,
  setSpeaker: doNothing,
};
