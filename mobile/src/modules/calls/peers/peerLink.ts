import { signalEvent, type Description, type Signal } from '@muster/domain/calls/signalling';
import type { Connection } from '@/device/webrtc/types';
import { Link, type LinkSetup } from './link';

// A signal that is lost or refused leaves the link unconnected, and the dialler then starts over.
const leaveToRedial = (): void => {};

/** A link to another phone, set up over `call:signal`. */
export class PeerLink extends Link {
  private attempt = 0;
  private describedAttempt = 0;
  /** Candidates wait here for the description that they belong to. */
  private waiting: Signal[] = [];
  private inbox = Promise.resolve();

  constructor(
    setup: LinkSetup,
    private readonly toSeatId: string,
  ) {
    super(setup);
  }

  /** Signals are handled one at a time, in the order they came. */
  receive(signal: Signal): void {
    this.inbox = this.inbox.then(() => this.handle(signal)).catch(leaveToRedial);
  }

  protected async offer(): Promise<void> {
    const connection = await this.openAttempt(this.attempt + 1);
    await this.send({ description: await this.createOffer(connection) });
  }

  private async openAttempt(attempt: number): Promise<Connection> {
    const connection = await this.open();
    this.attempt = attempt;
    connection.onicecandidate = ({ candidate }) => {
      if (candidate) this.send({ candidate }).catch(leaveToRedial);
    };
    return connection;
  }

  private async answer(attempt: number, offer: Description): Promise<void> {
    const { sends } = this.setup;
    const connection = await this.openAttempt(attempt);
    sends?.getTracks().forEach((track) => connection.addTrack(track, sends));
    await connection.setRemoteDescription(offer);
    this.describedAttempt = attempt;
    const description = await connection.createAnswer();
    await connection.setLocalDescription(description);
    await this.send({ description });
  }

  private async handle(signal: Signal): Promise<void> {
    const { attempt, description } = signal;
    if (signal.candidate) this.waiting.push(signal);
    if (description?.type === 'offer' && attempt > this.attempt) {
      await this.answer(attempt, description);
    } else if (description?.type === 'answer' && attempt === this.attempt) {
      await this.connection?.setRemoteDescription(description);
      this.describedAttempt = attempt;
    }
    if (this.describedAttempt === this.attempt) await this.addWaitingCandidates();
  }

  private async addWaitingCandidates(): Promise<void> {
    const due = this.waiting.filter(({ attempt }) => attempt === this.attempt);
    this.waiting = this.waiting.filter(({ attempt }) => attempt > this.attempt);
    for (const { candidate } of due) {
      if (candidate) await this.connection?.addIceCandidate(candidate).catch(leaveToRedial);
    }
  }

  private send(content: Pick<Signal, 'description' | 'candidate'>): Promise<void> {
    const { services, seatId } = this.setup;
    const { toSeatId, attempt } = this;
    return services.socket.ask(signalEvent, { seatId, toSeatId, attempt, ...content });
  }
}
