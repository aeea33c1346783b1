import {
  callEndedEvent,
  rosterEvent,
  type EndReason,
  type Roster,
} from '@muster/domain/calls/signalling';
import type { Realtime } from '../../realtime/realtime';
import type { CallRow, SeatKey, SeatRow } from './queries';

export interface Leaver {
  seat: SeatRow;
  reason: EndReason;
}

/** How a change left a call. Its seats are told once the change is committed. */
export interface Outcome {
  call: CallRow;
  seats: SeatRow[];
  leavers: Leaver[];
}

const PREFIX = 'seat:';

/** The session is part of the name, so claiming another's seat id leads to an empty room. */
export function roomOf({ id, sessionId }: SeatKey): string {
  return `${PREFIX}${id}:${sessionId}`;
}

/** The seats whose sockets this process holds. */
export function seatsHeldBy({ io }: Realtime): SeatKey[] {
  const rooms = [...io.sockets.adapter.rooms.keys()].filter((room) => room.startsWith(PREFIX));
  return rooms.map((room) => {
    const [, id = '', sessionId = ''] = room.split(':');
    return { id, sessionId };
  });
}

export function tellSeats(realtime: Realtime, { call, seats, leavers }: Outcome): Roster {
  for (const { seat, reason } of leavers) {
    realtime.emit([roomOf(seat)], callEndedEvent, { callId: call.id, seatId: seat.id, reason });
  }
  const peers = call.isRelayed ? [] : seats;
  const roster = {
    callId: call.id,
    revision: call.revision,
    answeredAt: call.answeredAt,
    isRelayed: call.isRelayed,
    seats: peers.map(({ id, name, isHost, isMuted, isCameraOn }) => ({
      id,
      name,
      isHost,
      isMuted,
      isCameraOn,
    })),
  };
  realtime.emit(peers.map(roomOf), rosterEvent, roster);
  return roster;
}
