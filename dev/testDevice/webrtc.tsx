import { View } from 'react-native';
import type { Stream, Tone, Track, VideoConstraints, WebrtcAdapter } from '@/device/webrtc/types';
import { TestConnection } from './connection';

export interface TestWebrtc extends WebrtcAdapter {
  tones: Set<Tone>;
  output: 'earpiece' | 'speaker' | null;
  facingMode: VideoConstraints['facingMode'] | null;
  /** The kinds of track that hold the microphone and the camera. */
  capturing: () => string[];
  /** The kinds of track that arrive from other phones, and are not muted there. */
  receiving: () => string[];
  openConnections: () => TestConnection[];
}

const kindOf = ({ kind }: Track): string => kind;

export function createTestWebrtc(): TestWebrtc {
  const captured = new Set<Stream>();
  const connections: TestConnection[] = [];

  async function applyConstraints({ facingMode }: VideoConstraints): Promise<void> {
    webrtc.facingMode = facingMode;
  }

  const webrtc: TestWebrtc = {
    tones: new Set(),
    output: null,
    facingMode: null,
    capturing: () => [...captured].flatMap((stream) => stream.getTracks().map(kindOf)),
    receiving: () =>
      connections
        .filter(({ connectionState }) => connectionState === 'connected')
        .flatMap(({ received }) => received?.getTracks() ?? [])
        .filter(({ enabled }) => enabled)
        .map(kindOf),
    openConnections: () =>
      connections.filter(({ connectionState }) => connectionState !== 'closed'),

    StreamView: () => <View testID="video" />,
    async capture(video) {
      if (video) await applyConstraints(video);
      const kinds = video ? ['audio', 'video'] : ['audio'];
      const tracks = kinds.map((kind) => ({ kind, enabled: true, applyConstraints }));
      const stream: Stream = { getTracks: () => tracks };
      captured.add(stream);
      return { stream, release: () => captured.delete(stream) };
    },
    connect() {
      const connection = new TestConnection();
      connections.push(connection);
      return connection;
    },
    ring(tone) {
      webrtc.tones.add(tone);
      return () => void webrtc.tones.delete(tone);
    },
    routeSound(media) {
      webrtc.setSpeaker(media === 'video');
      return () => void (webrtc.output = null);
    },
    setSpeaker: (isOn) => (webrtc.output = isOn ? 'speaker' : 'earpiece'),
  };
  return webrtc;
}
