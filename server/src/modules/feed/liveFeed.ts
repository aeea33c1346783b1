import { audiencesOf, type Audience } from '@muster/domain/sync/audience';
import { feedPageEvent } from '@muster/domain/sync/feed';
import type { Context } from '../../context';
import type { PhoneSocket } from '../../realtime/realtime';
import type { Cursor } from './cursor';
import { readStretch, type ChangeRow } from './queries';
import { advance, readFeed, toPage } from './service';

interface Follower {
  socket: PhoneSocket;
  audiences: Audience[];
  /** That of the last page it was sent. */
  cursor: Cursor;
}

/**
 * Reads each new stretch of the feed once, and hands every caught-up phone its part. A change costs
 * as much as its audience is large, however many other phones are connected.
 */
export class LiveFeed {
  /** By socket id. Each has been sent all of its changes up to `deliveredTo`. */
  private readonly followers = new Map<string, Follower>();
  /** They join between stretches, as the one being read may start past their cursors. */
  private readonly newcomers = new Map<string, Follower>();
  private deliveredTo = Infinity;
  private isDelivering = false;
  private hasNews = false;

  constructor(private readonly context: Context) {}

  async follow(socket: PhoneSocket, cursorText?: string): Promise<void> {
    this.drop(socket);
    const audiences = audiencesOf(socket.data.user);
    const reading = await readFeed(this.context.db, audiences, cursorText);
    socket.emit(feedPageEvent.name, toPage(reading));
    if (reading.more || !socket.connected) return;

    this.newcomers.set(socket.id, { socket, audiences, cursor: reading.cursor });
    void this.deliver();
  }

  drop({ id }: PhoneSocket): void {
    this.followers.delete(id);
    this.newcomers.delete(id);
  }

  /** Calls made during a delivery merge into one more round. */
  async deliver(): Promise<void> {
    this.hasNews = true;
    if (this.isDelivering) return;
    this.isDelivering = true;
    try {
      while (this.hasNews) {
        this.hasNews = false;
        this.admitNewcomers();
        if (this.followers.size > 0) await this.deliverStretch();
      }
    } catch (error) {
      this.context.log.warn(error, 'Could not read the change feed');
    } finally {
      this.isDelivering = false;
    }
  }

  private admitNewcomers(): void {
    if (this.followers.size === 0) this.deliveredTo = Infinity;
    for (const [id, newcomer] of this.newcomers) {
      this.followers.set(id, newcomer);
      this.deliveredTo = Math.min(this.deliveredTo, newcomer.cursor.seq);
    }
    this.newcomers.clear();
  }

  private async deliverStretch(): Promise<void> {
    const stretch = await readStretch(this.context.db, this.deliveredTo);
    for (const [follower, rows] of this.deal(stretch.rows)) {
      const reading = advance(follower.cursor, follower.audiences, { ...stretch, rows });
      if (reading.changes.length === 0) continue;
      follower.cursor = reading.cursor;
      follower.socket.emit(feedPageEvent.name, toPage(reading));
      // In a flood, each phone fetches the rest at its own pace and then follows again.
      if (reading.more) this.drop(follower.socket);
    }
    this.deliveredTo = stretch.end.seq;
    if (stretch.more) this.hasNews = true;
  }

  private deal(rows: ChangeRow[]): Map<Follower, ChangeRow[]> {
    const hands = new Map<Follower, ChangeRow[]>();
    for (const row of rows) {
      for (const follower of this.followersIn(row.audiences)) {
        const hand = hands.get(follower) ?? [];
        hand.push(row);
        hands.set(follower, hand);
      }
    }
    return hands;
  }

  private followersIn(audiences: Audience[]): Set<Follower> {
    const { rooms } = this.context.realtime.io.sockets.adapter;
    const found = new Set<Follower>();
    for (const audience of new Set(audiences)) {
      for (const socketId of rooms.get(audience) ?? []) {
        const follower = this.followers.get(socketId);
        if (follower) found.add(follower);
      }
    }
    return found;
  }
}
