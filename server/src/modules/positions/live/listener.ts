import { positionUpdateEvent, type LivePosition } from '@muster/domain/positions/position';
import { audiencesOf, type Audience } from '@muster/domain/sync/audience';
import type { PhoneSocket } from '../../../realtime/realtime';
import type { Mirror } from './mirror';

/** One socket, such as an integrator's, that gets each position it may see as a whole record. */
export class Listener {
  private readonly unsent = new Map<string, LivePosition>();
  private readonly audiences: Set<Audience>;

  constructor(
    private readonly socket: PhoneSocket,
    private readonly mirror: Mirror,
  ) {
    this.audiences = new Set(audiencesOf(socket.data.user));
  }

  /** Runs once after each refresh of the mirror. */
  sendPositions(): void {
    const { socket, mirror, unsent } = this;
    for (const { audiences: _audiences, ...position } of mirror.written) {
      unsent.set(position.id, position);
    }
    // A slow link gets only the newest position of each subject once it clears.
    if (!socket.conn.transport.writable) return;

    for (const position of unsent.values()) {
      const tracked = mirror.get(position.id);
      if (tracked && mirror.isSeenBy(socket.data.user.id, this.audiences, tracked)) {
        socket.emit(positionUpdateEvent.name, position);
      }
    }
    unsent.clear();
  }
}
