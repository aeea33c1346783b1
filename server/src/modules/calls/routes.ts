import {
  declineCallEvent,
  iceServersEvent,
  joinCallEvent,
  leaveCallEvent,
  signalEvent,
  updateSeatEvent,
  type Roster,
} from '@muster/domain/calls/signalling';
import type { App, Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import { whileRunning } from '../../lifecycle';
import { inOrder } from '../../realtime/inOrder';
import type { PhoneSocket } from '../../realtime/realtime';
import { userChanged } from '../accounts/service';
import { channelChanged } from '../chat/channelStore';
import { mintIceServers } from './iceServers';
import { joinCall } from './joining';
import { findCallsIn, findCallsWith } from './queries';
import { keepMakingRounds, reviewAtOnce, reviewCall, reviewCallJob } from './review';
import { roomOf, tellSeats, type Outcome } from './rooms';
import {
  declineCall,
  getAddressee,
  getMySeat,
  leaveCall,
  pushRinging,
  updateSeat,
} from './service';
import { callStarted } from './store';

function myRoom({ data }: PhoneSocket, seatId: string): string {
  return roomOf({ id: seatId, sessionId: data.sessionId });
}

function handleEvents({ db, realtime, settings, clock }: Context): void {
  async function change(write: (tx: Transaction) => Promise<Outcome>): Promise<Roster> {
    return tellSeats(realtime, await db.transaction(write));
  }

  realtime.on(joinCallEvent, async (request, socket) => {
    const joiner = { ...request, ...socket.data, hasRelay: !!settings.MEDIA_RELAY_URL };
    // Entering the room first lets a hang-up that overtakes this request still leave it.
    const room = myRoom(socket, request.seatId);
    await socket.join(room);
    try {
      return await change((tx) => joinCall(tx, joiner));
    } catch (error) {
      await socket.leave(room);
      throw error;
    }
  });

  realtime.on(updateSeatEvent, async (update, socket) => {
    const outcome = await db.transaction((tx) => updateSeat(tx, socket.data, update));
    await socket.join(myRoom(socket, update.seatId));
    return tellSeats(realtime, outcome);
  });

  realtime.on(leaveCallEvent, async ({ seatId }, socket) => {
    await socket.leave(myRoom(socket, seatId));
    await change((tx) => leaveCall(tx, socket.data, seatId));
  });

  realtime.on(declineCallEvent, async ({ callId }, { data }) => {
    await change((tx) => declineCall(tx, data.user, callId));
  });

  realtime.on(
    signalEvent,
    inOrder(async (signal, { data }) => {
      realtime.emit([roomOf(await getAddressee(db, data, signal))], signalEvent, signal);
    }),
  );

  realtime.on(iceServersEvent, async ({ seatId }, { data }) => {
    await getMySeat(db, data, seatId);
    return mintIceServers(settings, data.user.id, clock.now());
  });
}

export function registerCalls(app: App, context: Context): void {
  const { jobs, reactions } = context;
  handleEvents(context);
  whileRunning(app, () => keepMakingRounds(context));

  jobs.handle(reviewCallJob, ({ callId }) => reviewCall(context, callId));
  reactions.on(callStarted, pushRinging);
  reactions.on(channelChanged, async (tx, { id }) => reviewAtOnce(tx, await findCallsIn(tx, id)));
  reactions.on(userChanged, async (tx, { after }) =>
    reviewAtOnce(tx, await findCallsWith(tx, after.id)),
  );
}
