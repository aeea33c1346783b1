import { iceServersEvent, type Description } from '@muster/domain/calls/signalling';
import { SECOND_MS } from '@muster/domain/time';
import type { Connection, Stream } from '@/device/webrtc/types';
import type { Services } from '@/services/services';

export interface LinkSetup {
  services: Pick<Services, 'device' | 'socket'>;
  seatId: string;
  /** Null for a viewer. */
  sends: Stream | null;
  /** The kinds of track to ask the other side for. */
  receives: string[];
  onChange: () => void;
}

/** What comes from the other end of a link. */
export interface Feed {
  status: 'connecting' | 'connected' | 'reconnecting';
  stream?: Stream;
}

const CONNECT_WITHIN_MS = 15 * SECOND_MS;
export const REDIAL_AFTER_MS = 3 * SECOND_MS;

function describeMedia(connection: Connection, { sends, receives }: LinkSetup): void {
  for (const kind of ['audio', 'video']) {
    const track = sends?.getTracks().find((each) => each.kind === kind);
    const isWanted = receives.includes(kind);
    if (sends && track) {
      connection.addTransceiver(track, {
        direction: isWanted ? 'sendrecv' : 'sendonly',
        streams: [sends],
      });
    } else if (isWanted) {
      connection.addTransceiver(kind, { direction: 'recvonly' });
    }
  }
}

/** A lasting tie to a phone or the relay. The side that dials replaces a connection that breaks. */
export abstract class Link {
  feed: Feed = { status: 'connecting' };
  protected connection?: Connection;
  private isDialler = false;
  private isClosed = false;
  private redial?: ReturnType<typeof setTimeout>;

  constructor(protected readonly setup: LinkSetup) {}

  /** Opens a connection, and gets its offer to the other side. */
  protected abstract offer(): Promise<void>;

  dial(): void {
    this.isDialler = true;
    this.redialAfter(CONNECT_WITHIN_MS);
    this.offer().catch(() => this.redialAfter(REDIAL_AFTER_MS));
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.redial);
    this.dropConnection();
  }

  protected async open(): Promise<Connection> {
    const { services, seatId } = this.setup;
    // TURN credentials are short-lived, so each connection gets its own.
    const iceServers = await services.socket.ask(iceServersEvent, { seatId });
    if (this.isClosed) throw new Error('The link is closed.');

    this.dropConnection();
    const connection = services.device.webrtc.connect(iceServers);
    connection.ontrack = ({ streams: [stream] }) => this.change({ stream });
    connection.onconnectionstatechange = () => this.follow(connection.connectionState);
    this.connection = connection;
    return connection;
  }

  protected async createOffer(connection: Connection): Promise<Description> {
    describeMedia(connection, this.setup);
    const offer = await connection.createOffer();
    await connection.setLocalDescription(offer);
    return offer;
  }

  private follow(state: Connection['connectionState']): void {
    if (state === 'connected') {
      clearTimeout(this.redial);
      this.change({ status: 'connected' });
    } else if (state !== 'new' && state !== 'connecting') {
      this.redialAfter(REDIAL_AFTER_MS);
      this.change({ status: 'reconnecting' });
    }
  }

  private redialAfter(ms: number): void {
    clearTimeout(this.redial);
    if (this.isDialler && !this.isClosed) this.redial = setTimeout(() => this.dial(), ms);
  }

  private change(changes: Partial<Feed>): void {
    this.feed = { ...this.feed, ...changes };
    this.setup.onChange();
  }

  private dropConnection(): void {
    const { connection } = this;
    if (!connection) return;
    this.connection = undefined;
    connection.ontrack = null;
    connection.onicecandidate = null;
    connection.onconnectionstatechange = null;
    connection.close();
  }
}
