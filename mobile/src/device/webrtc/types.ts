import type { Candidate, Description, IceServer } from '@muster/domain/calls/signalling';
import type { ComponentType } from 'react';

// Track, Stream and Connection are the parts of the W3C interfaces that the app uses.

export interface VideoConstraints {
  facingMode: 'user' | 'environment';
  width: number;
  height: number;
  frameRate: number;
}

export interface Track {
  readonly kind: string;
  enabled: boolean;
  applyConstraints(constraints: VideoConstraints): Promise<void>;
}

export interface Stream {
  getTracks(): Track[];
}

export interface Connection {
  readonly connectionState:
    'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';
  onconnectionstatechange: (() => void) | null;
  onicecandidate: ((event: { candidate: Candidate | null }) => void) | null;
  ontrack: ((event: { streams: readonly Stream[] }) => void) | null;
  addTrack(track: Track, stream: Stream): unknown;
  addTransceiver(
    source: Track | string,
    init: { direction: 'sendrecv' | 'sendonly' | 'recvonly'; streams?: Stream[] },
  ): unknown;
  createOffer(): Promise<Description>;
  createAnswer(): Promise<Description>;
  setLocalDescription(description: Description): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  addIceCandidate(candidate: Candidate): Promise<void>;
  close(): void;
}

export interface Capture {
  stream: Stream;
  /** Gives the camera and the microphone back to the system. */
  release: () => void;
}

export interface StreamViewProps {
  stream: Stream;
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
  /** Android must be told when one video lies over another. */
  isOnTop?: boolean;
}

export type Tone = 'ringtone' | 'ringback';

export interface WebrtcAdapter {
  /** Opens the microphone, and the camera unless `video` is false. */
  capture: (video: VideoConstraints | false) => Promise<Capture>;
  /** The sound that a connection receives plays by itself, with or without a view. */
  connect: (iceServers: IceServer[]) => Connection;
  /** Covers its parent. */
  StreamView: ComponentType<StreamViewProps>;
  /** Sounds until the returned function is called. */
  ring: (tone: Tone) => () => void;
  /** Plays video through the speaker and audio at the ear, until the returned function is called. */
  routeSound: (media: 'audio' | 'video') => () => void;
  setSpeaker: (isOn: boolean) => void;
}
