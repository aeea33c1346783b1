import type { Bounds } from '@muster/domain/geometry/bounds';
import { tilesIn } from '@muster/domain/positions/tiles';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Context } from '../../../context';
import type { PhoneSocket } from '../../../realtime/realtime';
import { repeatEvery } from '../../../repeatEvery';
import { Listener } from './listener';
import { Mirror } from './mirror';
import { Watcher } from './watcher';

// Thousands of frames in one go would hold up every message and warning.
const FRAMES_PER_TURN = 200;

/** In rounds, sends each watching phone one merged frame, and each listener its positions. */
export class Frames {
  private readonly watchers = new Map<PhoneSocket, Watcher>();
  private readonly listeners = new Map<PhoneSocket, Listener>();
  private readonly mirror: Mirror;

  constructor(private readonly context: Context) {
    this.mirror = new Mirror(context.db);
  }

  listen(socket: PhoneSocket): void {
    this.listeners.set(socket, new Listener(socket, this.mirror));
  }

  watch(socket: PhoneSocket, bbox: Bounds): void {
    this.listeners.delete(socket);
    const watcher = this.watchers.get(socket);
    if (watcher) watcher.moveTo(tilesIn(bbox));
    else this.watchers.set(socket, new Watcher(socket, this.mirror, tilesIn(bbox)));
  }

  drop(socket: PhoneSocket): void {
    this.watchers.delete(socket);
    this.listeners.delete(socket);
  }

  /** Sends until the returned function is called. */
  start(): () => Promise<void> {
    return repeatEvery(
      this.context.positionFrameMs,
      () => this.sendRound(),
      (error) => this.context.log.warn(error, 'Could not read the positions'),
    );
  }

  private async sendRound(): Promise<void> {
    if (this.watchers.size + this.listeners.size === 0) return;
    await this.mirror.refresh();
    const now = this.context.clock.now().getTime();
    let sent = 0;
    for (const watcher of this.watchers.values()) {
      watcher.sendFrame(now);
      sent += 1;
      if (sent % FRAMES_PER_TURN === 0) await letOthersRun();
    }
    for (const listener of this.listeners.values()) {
      listener.sendPositions();
      await letOthersRun();
    }
  }
}
