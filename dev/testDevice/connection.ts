import type { Description } from '@muster/domain/calls/signalling';
import { randomUUID } from 'node:crypto';
import type { Connection, Stream, Track } from '@/device/webrtc/types';

const connectionsBySdp = new Map<string, TestConnection>();

/**
 * Hands its stream to another test phone's connection. Like a real one, it connects only after a
 * description and then a candidate have come from the other side.
 */
export class TestConnection implements Connection {
  connectionState: Connection['connectionState'] = 'new';
  onconnectionstatechange: Connection['onconnectionstatechange'] = null;
  onicecandidate: Connection['onicecandidate'] = null;
  ontrack: Connection['ontrack'] = null;
  received?: Stream;
  private sent?: Stream;
  private other?: TestConnection;
  private readonly sdp = randomUUID();

  addTrack(_track: Track, stream: Stream): void {
    this.sent = stream;
  }

  addTransceiver(_source: unknown, { streams }: { streams?: Stream[] }): void {
    this.sent ??= streams?.[0];
  }

  async createOffer(): Promise<Description> {
    return { type: 'offer', sdp: this.sdp };
  }

  async createAnswer(): Promise<Description> {
    return { type: 'answer', sdp: this.sdp };
  }

  async setLocalDescription(): Promise<void> {
    connectionsBySdp.set(this.sdp, this);
    this.onicecandidate?.({ candidate: { candidate: this.sdp, sdpMid: '0' } });
  }

  async setRemoteDescription({ sdp }: Description): Promise<void> {
    this.other = connectionsBySdp.get(sdp);
    this.received = this.other?.sent;
    if (this.received) this.ontrack?.({ streams: [this.received] });
  }

  async addIceCandidate(): Promise<void> {
    if (!this.other) throw new Error('The remote description is not set.');
    if (this.connectionState === 'new') this.become('connected');
  }

  become(state: Connection['connectionState']): void {
    this.connectionState = state;
    this.onconnectionstatechange?.();
  }

  close(): void {
    this.connectionState = 'closed';
    connectionsBySdp.delete(this.sdp);
  }
}
