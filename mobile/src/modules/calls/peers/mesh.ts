import type { Roster, Seat, Signal } from '@muster/domain/calls/signalling';
import type { Feed, LinkSetup } from './link';
import { PeerLink } from './peerLink';
import { RelayLink } from './relayLink';

export type Peer = Seat & Feed;

/** Keeps one seat's links in step with the roster. */
export class Mesh {
  private readonly links = new Map<string, PeerLink>();
  private relayLink?: RelayLink;
  private others: Seat[] = [];

  constructor(private readonly setup: LinkSetup) {}

  get peers(): Peer[] {
    return this.others.map((seat) => ({
      status: 'connecting',
      ...seat,
      ...this.links.get(seat.id)?.feed,
    }));
  }

  get relay(): Feed | undefined {
    return this.relayLink?.feed;
  }

  follow({ seats, isRelayed }: Roster): void {
    if (isRelayed && !this.relayLink) {
      this.relayLink = new RelayLink(this.setup);
      this.relayLink.dial();
    }

    const { seatId } = this.setup;
    const host = seats.find(({ isHost }) => isHost);
    const isViewer = host && host.id !== seatId;
    this.others = isViewer ? [host] : seats.filter(({ id }) => id !== seatId);

    this.closeAllBut(this.others);
    for (const { id } of this.others.filter((seat) => !this.links.has(seat.id))) {
      const link = new PeerLink(this.setup, id);
      this.links.set(id, link);
      // Exactly one of each pair dials, so two offers never cross.
      if (host ? !isViewer : seatId < id) link.dial();
    }
  }

  receive(signal: Signal): void {
    if (signal.toSeatId === this.setup.seatId) this.links.get(signal.seatId)?.receive(signal);
  }

  close(): void {
    this.closeAllBut([]);
    this.relayLink?.close();
  }

  private closeAllBut(kept: Seat[]): void {
    for (const [id, link] of this.links) {
      if (kept.some((seat) => seat.id === id)) continue;
      link.close();
      this.links.delete(id);
    }
  }
}
