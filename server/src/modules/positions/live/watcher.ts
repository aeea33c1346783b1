import type { Bounds } from '@muster/domain/geometry/bounds';
import { positionFrameEvent, toMove, type PositionFrame } from '@muster/domain/positions/frame';
import { hasTile } from '@muster/domain/positions/tiles';
import type { PhoneSocket } from '../../../realtime/realtime';
import type { Mirror, Tracked } from './mirror';
import { Sight } from './sight';

/** One phone that watches some tiles, and what it has been shown. */
export class Watcher {
  private readonly shown = new Map<string, Tracked>();
  private readonly sight: Sight;
  private isFresh = true;
  /** The latest changes are not enough to bring the phone up to date. */
  private isBehind = true;

  constructor(
    private readonly socket: PhoneSocket,
    private readonly mirror: Mirror,
    private area: Bounds,
  ) {
    this.sight = new Sight(mirror, socket.data.user);
  }

  moveTo(area: Bounds): void {
    this.area = area;
    this.isBehind = true;
  }

  /** Runs once after each refresh of the mirror. */
  sendFrame(now: number): void {
    // Frames never pile up behind a slow link: it gets only the newest positions once it clears.
    if (!this.socket.conn.transport.writable) {
      this.isBehind = true;
      return;
    }
    if (this.mirror.regroupedUserIds.has(this.socket.data.user.id)) this.isBehind = true;

    const frame = this.nextFrame(now);
    this.isBehind = false;
    this.isFresh = false;
    if (frame.fresh || frame.moves.length > 0 || frame.gone.length > 0) {
      this.socket.emit(positionFrameEvent.name, frame);
    }
  }

  private nextFrame(now: number): PositionFrame {
    const frame: PositionFrame = { fresh: this.isFresh, subjects: [], moves: [], gone: [] };
    if (this.isBehind) for (const id of this.shown.keys()) this.addNews(frame, id, now);
    const tiles = this.isBehind ? this.mirror.tiles : this.mirror.changedTiles;
    for (const id of this.sight.idsIn(tiles, this.area)) this.addNews(frame, id, now);
    return frame;
  }

  private addNews(frame: PositionFrame, id: string, now: number): void {
    const before = this.shown.get(id);
    const after = this.inSight(id);
    if (before === after) return;

    if (before && before.subject.key !== after?.subject.key) {
      frame.gone.push(before.subject.key);
      this.shown.delete(id);
    }
    if (!after) return;
    const from = before?.subject === after.subject ? before.position : undefined;
    if (!from) frame.subjects.push(after.subject);
    frame.moves.push(toMove(after.subject.key, after.position, now - after.recordedAtMs, from));
    this.shown.set(id, after);
  }

  private inSight(id: string): Tracked | undefined {
    const tracked = this.sight.find(id);
    return tracked && hasTile(this.area, tracked.tileCentre) ? tracked : undefined;
  }
}
