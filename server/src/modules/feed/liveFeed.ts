import { audiencesOf, type Audience } from '@muster/domain/sync/audience';
import { feedPageEvent } from '@muster/domain/sync/feed';
import type { FastifyBaseLogger } from 'fastify';
import type { Queryable } from '../../database/database';
import type { PhoneSocket } from '../../realtime/realtime';
import type { Cursor } from './cursor';
import { readStretch } from './queries';
import { advance, readFeed, toPage } from './service';

interface Follower {
  socket: PhoneSocket;
  audiences: Audience[];
  cursor: Cursor;
}

/** Reads each new stretch of the feed once, and hands every caught-up phone its part. */
export class LiveFeed {
  private readonly followers = new Map<PhoneSocket, Follower>();
  private isDelivering = false;
  private hasNews = false;

  constructor(
    private readonly db: Queryable,
    private readonly log: FastifyBaseLogger,
  ) {}

  async follow(socket: PhoneSocket, cursorText?: string): Promise<void> {
    this.drop(socket);
    const audiences = audiencesOf(socket.data.user);
    const reading = await readFeed(this.db, audiences, cursorText);
    socket.emit(feedPageEvent.name, toPage(reading));
    if (reading.more || !socket.connected) return;

    this.followers.set(socket, { socket, audiences, cursor: reading.cursor });
    void this.deliver();
  }

  drop(socket: PhoneSocket): void {
    this.followers.delete(socket);
  }

  /** Calls made during a delivery merge into one more round. */
  async deliver(): Promise<void> {
    this.hasNews = true;
    if (this.isDelivering) return;
    this.isDelivering = true;
    try {
      while (this.hasNews && this.followers.size > 0) {
        this.hasNews = false;
        await this.deliverStretch();
      }
    } catch (error) {
      this.log.warn(error, 'Could not read the change feed');
    } finally {
      this.isDelivering = false;
    }
  }

  private async deliverStretch(): Promise<void> {
    const followers = [...this.followers.values()];
    const oldest = followers.reduce((seq, { cursor }) => Math.min(seq, cursor.seq), Infinity);
    const stretch = await readStretch(this.db, oldest);
    if (stretch.more) this.hasNews = true;

    for (const follower of followers) {
      const { socket, audiences, cursor } = follower;
      if (this.followers.get(socket) !== follower || cursor.seq >= stretch.end.seq) continue;

      const reading = advance(cursor, audiences, stretch);
      follower.cursor = reading.cursor;
      if (reading.changes.length === 0) continue;
      socket.emit(feedPageEvent.name, toPage(reading));
      // In a flood, each phone fetches the rest at its own pace and then follows again.
      if (reading.more) this.drop(socket);
    }
  }
}
