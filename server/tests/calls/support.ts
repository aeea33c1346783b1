import { randomUUID } from 'node:crypto';

export { openGroup, openIncidentChat } from '../../../dev/testing/conversations';

/** A socket that asks for a seat. `reply` is its roster or its refusal. */
export async function takeSeat(socket, request) {
  const seatId = randomUUID();
  const seat = {
    seatId,
    socket,
    signals: [],
    names: [],
    endedAs: undefined,
    reply: undefined,
    ask: (event, input = {}) => socket.emitWithAck(event, { seatId, ...input }),
    offerTo: (other) =>
      seat.ask('call:signal', {
        toSeatId: other.seatId,
        attempt: 1,
        description: { type: 'offer', sdp: 'v=0' },
      }),
  };
  socket.on('call:signal', (signal) => seat.signals.push(signal));
  socket.on('call:roster', ({ seats }) => (seat.names = seats.map(({ name }) => name)));
  socket.on('call:ended', ({ reason }) => (seat.endedAs = reason));
  seat.reply = await seat.ask('call:join', request);
  return seat;
}

/** Each of the callers joins in turn. */
export async function seatAll(world, callers, request) {
  const seats = [];
  for (const caller of callers) seats.push(await takeSeat(await world.connect(caller), request));
  return seats;
}

export function fireAndPolice(world) {
  const {
    fireDispatch,
    engine4,
    ladder2,
    fireAdmin,
    policeAdmin,
    policeDispatch,
    patrol12,
    patrol7,
  } = world;
  return [
    fireDispatch,
    engine4,
    ladder2,
    fireAdmin,
    policeAdmin,
    policeDispatch,
    patrol12,
    patrol7,
  ];
}

export async function recordsOf(caller, kind) {
  const records = [];
  let page = { more: true, cursor: '', changes: [] };
  while (page.more) {
    page = await caller.get(
      page.cursor ? `/changes?cursor=${encodeURIComponent(page.cursor)}` : '/changes',
    );
    records.push(
      ...page.changes.filter((change) => change.kind === kind).map(({ record }) => record),
    );
  }
  return records;
}
