import type { Sending } from '@muster/domain/calls/signalling';
import { t } from '@/configs/translations';
import type { Facing, Recorder } from '@/device/camera/types';
import type { Capture, Stream, Track, VideoConstraints } from '@/device/webrtc/types';
import type { Services } from '@/services/services';
import { MySeat, type Company, type Destination, type Ending } from './peers/mySeat';

export interface Dialling extends Destination {
  channelName: string;
  facing?: Facing;
}

export interface CallState extends Company, Sending {
  dialled: Dialling;
  myStream?: Stream;
  /** False in an audio call, and in a video call without leave to use the camera. */
  hasCamera: boolean;
  facing: Facing;
  isSpeakerOn: boolean;
  ending?: Ending & { denied?: Recorder };
}

function videoFacing(facing: Facing): VideoConstraints {
  // A phone encodes its picture once for each peer, which rules out a larger one.
  const size = { width: 640, height: 480, frameRate: 24 };
  return { ...size, facingMode: facing === 'front' ? 'user' : 'environment' };
}

/** A call that this phone is in, or a broadcast that it hosts. It owns the camera and microphone. */
export class ActiveCall {
  state: CallState;
  private seat?: MySeat;
  private readonly releases: (() => void)[] = [];

  constructor(
    private readonly services: Services,
    dialled: Dialling,
    private readonly onChange: () => void,
  ) {
    const hasVideo = dialled.kind !== 'audio';
    this.state = {
      dialled,
      peers: [],
      isMuted: false,
      isCameraOn: hasVideo,
      hasCamera: hasVideo,
      facing: dialled.facing ?? 'front',
      isSpeakerOn: hasVideo,
    };
  }

  async start(): Promise<void> {
    try {
      const denied = await this.askPermissions();
      if (denied) this.end({ reason: 'failed', denied });
      if (this.state.ending) return;
      const { hasCamera, facing } = this.state;
      this.takeSeat(await this.services.device.webrtc.capture(hasCamera && videoFacing(facing)));
    } catch {
      this.end({ reason: 'failed', message: t('calls.captureFailed') });
    }
  }

  /** Every way out of a call comes through here. */
  end(ending: CallState['ending'] = { reason: 'ended' }): void {
    if (this.state.ending) return;
    this.seat?.leave();
    this.releases.forEach((release) => release());
    this.change({ ending, peers: [], myStream: undefined });
  }

  send(changes: Partial<Sending>): void {
    this.change(changes);
    const { isMuted, isCameraOn } = this.state;
    for (const track of this.tracks) track.enabled = track.kind === 'audio' ? !isMuted : isCameraOn;
    this.seat?.announce({ isMuted, isCameraOn });
  }

  flip(): void {
    const facing = this.state.facing === 'front' ? 'back' : 'front';
    this.tracks
      .find(({ kind }) => kind === 'video')
      ?.applyConstraints(videoFacing(facing))
      .then(() => this.change({ facing }), this.services.device.reportError);
  }

  setSpeaker(isSpeakerOn: boolean): void {
    this.services.device.webrtc.setSpeaker(isSpeakerOn);
    this.change({ isSpeakerOn });
  }

  private get tracks(): Track[] {
    return this.state.myStream?.getTracks() ?? [];
  }

  /** Names what is missing. A video call can do without the camera, and a broadcast cannot. */
  private async askPermissions(): Promise<Recorder | null> {
    const { requestPermission } = this.services.device.camera;
    if ((await requestPermission('microphone')) !== 'granted') return 'microphone';
    if (!this.state.hasCamera || (await requestPermission('camera')) === 'granted') return null;
    if (this.state.dialled.kind === 'broadcast') return 'camera';
    this.change({ hasCamera: false, isCameraOn: false });
    return null;
  }

  private takeSeat({ stream, release }: Capture): void {
    // The user may have hung up while the camera was opening.
    if (this.state.ending) return release();
    const { channelId, kind, callId } = this.state.dialled;
    this.releases.push(release);
    this.releases.push(
      this.services.device.webrtc.routeSound(kind === 'audio' ? 'audio' : 'video'),
    );
    this.change({ myStream: stream });
    this.seat = new MySeat(
      this.services,
      { channelId, kind, callId },
      {
        sends: stream,
        onChange: (company) => this.change(company),
        onEnd: (ending) => this.end(ending),
      },
    );
    this.send({});
  }

  private change(changes: Partial<CallState>): void {
    this.state = { ...this.state, ...changes };
    this.onChange();
  }
}
