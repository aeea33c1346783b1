import { connectionStore } from '@/store/connection';
import type { Core } from './core';
import { startFeedSync, type FeedSync } from './feedSync';
import { startOutboxSender } from './outboxSender';

/** Receiving and sending, which run together for as long as a session is live. */
export class Sync {
  private running?: { feed: FeedSync; stopSending: () => void };

  constructor(private readonly core: Core) {}

  get isRunning(): boolean {
    return this.running !== undefined;
  }

  start(): void {
    if (this.running) return;
    this.core.stores.get(connectionStore).setState({ status: 'connecting' });
    const feed = startFeedSync(this.core);
    this.running = { feed, stopSending: startOutboxSender(this.core, feed.catchUp) };
  }

  stop(): void {
    this.running?.stopSending();
    this.running?.feed.stop();
    this.running = undefined;
    this.core.stores.get(connectionStore).setState({ status: 'offline' });
  }

  /** Resolves once the copy is up to date, or the server has proved out of reach. */
  async catchUp(): Promise<void> {
    await this.running?.feed.catchUp();
  }
}
