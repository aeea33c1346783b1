import {
  callEndedEvent,
  joinCallEvent,
  leaveCallEvent,
  rosterEvent,
  SEAT_GRACE_MS,
  signalEvent,
  updateSeatEvent,
  type EndReason,
  type Roster,
  type SeatRequest,
  type Sending,
} from '@muster/domain/calls/signalling';
import type { Stream } from '@/device/webrtc/types';
import { describeFailure, isRefusal } from '@/services/failure';
import type { Services } from '@/services/services';
import { connectedEvent, disconnectedEvent } from '@/services/socket';
import type { Feed } from './link';
import { Mesh, type Peer } from './mesh';

export type Destination = Omit<SeatRequest, 'seatId'>;

export interface Company {
  roster?: Roster;
  peers: Peer[];
  relay?: Feed;
}

export interface Ending {
  reason: EndReason | 'failed';
  message?: string;
}

interface Occupant {
  sends: Stream | null;
  onChange: (company: Company) => void;
  /** Not called for `leave`. */
  onEnd: (ending: Ending) => void;
}

function kindsReceived({ kind, callId }: Destination): string[] {
  if (kind === 'audio') return ['audio'];
  return kind === 'broadcast' && !callId ? [] : ['audio', 'video'];
}

/** This phone's place in a call or a broadcast. It outlasts a short loss of the socket. */
export class MySeat {
  private readonly id: string;
  private readonly mesh: Mesh;
  private readonly subscriptions: (() => void)[];
  private roster?: Roster;
  private sending: Sending = { isMuted: false, isCameraOn: false };
  private grace?: ReturnType<typeof setTimeout>;
  private hasLeft = false;

  constructor(
    private readonly services: Services,
    destination: Destination,
    private readonly occupant: Occupant,
  ) {
    this.id = services.device.randomId();
    this.mesh = new Mesh({
      services,
      seatId: this.id,
      sends: occupant.sends,
      receives: kindsReceived(destination),
      onChange: () => this.report(),
    });
    this.subscriptions = this.listen();
    void this.join(destination);
  }

  announce(sending: Sending): void {
    this.sending = sending;
    if (this.roster) void this.update();
  }

  leave(): void {
    if (this.hasLeft) return;
    this.hasLeft = true;
    clearTimeout(this.grace);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.mesh.close();
    this.vacate();
  }

  private listen(): (() => void)[] {
    const { socket } = this.services;
    return [
      socket.on(signalEvent, (signal) => this.mesh.receive(signal)),
      socket.on(rosterEvent, (roster) => {
        if (roster.seats.some(({ id }) => id === this.id)) this.follow(roster);
      }),
      socket.on(callEndedEvent, ({ seatId, reason }) => {
        if (seatId === this.id) this.end({ reason });
      }),
      socket.on(disconnectedEvent, () => {
        this.grace ??= setTimeout(() => this.end({ reason: 'lost' }), SEAT_GRACE_MS);
      }),
      socket.on(connectedEvent, () => void this.update()),
    ];
  }

  private async join(destination: Destination): Promise<void> {
    try {
      this.follow(
        await this.services.socket.ask(joinCallEvent, { ...destination, seatId: this.id }),
      );
    } catch (error) {
      return this.end({ reason: 'failed', message: describeFailure(error) });
    }
    if (this.hasLeft) this.vacate();
    else if (this.occupant.sends) await this.update();
  }

  private async update(): Promise<void> {
    try {
      this.follow(
        await this.services.socket.ask(updateSeatEvent, { ...this.sending, seatId: this.id }),
      );
      clearTimeout(this.grace);
      this.grace = undefined;
    } catch (error) {
      if (isRefusal(error)) this.end({ reason: 'ended' });
    }
  }

  private vacate(): void {
    // A server that does not hear this drops the seat by itself.
    this.services.socket.ask(leaveCallEvent, { seatId: this.id }).catch(() => {});
  }

  private follow(roster: Roster): void {
    if (this.hasLeft || roster.revision <= (this.roster?.revision ?? 0)) return;
    this.roster = roster;
    this.mesh.follow(roster);
    this.report();
  }

  private report(): void {
    this.occupant.onChange({ roster: this.roster, peers: this.mesh.peers, relay: this.mesh.relay });
  }

  private end(ending: Ending): void {
    if (this.hasLeft) return;
    this.leave();
    this.occupant.onEnd(ending);
  }
}
