import type { Bounds } from '@muster/domain/geometry/bounds';
import { positionUpdateEvent } from '@muster/domain/positions/position';
import type { PhoneSocket } from '../../../realtime/realtime';
import type { Mirror } from './mirror';
import { Sight } from './sight';

const WHOLE_WORLD: Bounds = [-180, -90, 180, 90];

/** One socket, such as an integrator's, that gets each position it may see as a whole record. */
export class Listener {
  private readonly unsentIds = new Set<string>();
  private readonly sight: Sight;

  constructor(
    private readonly socket: PhoneSocket,
    private readonly mirror: Mirror,
  ) {
    this.sight = new Sight(mirror, socket.data.user);
  }

  /** Runs once after each refresh of the mirror. */
  sendPositions(): void {
    const { socket, mirror, sight, unsentIds } = this;
    for (const id of sight.idsIn(mirror.changedTiles, WHOLE_WORLD)) unsentIds.add(id);
    // A slow link gets only the newest position of each subject once it clears.
    if (!socket.conn.transport.writable) return;

    for (const id of unsentIds) {
      const tracked = sight.find(id);
      if (tracked) socket.emit(positionUpdateEvent.name, tracked.position);
    }
    unsentIds.clear();
  }
}
