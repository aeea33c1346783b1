import { pushDataOf } from '@muster/domain/alerts/push';
import type { Description } from '@muster/domain/calls/signalling';
import { readersOf } from '@muster/domain/conversations/readership';
import { idSchema } from '@muster/domain/input/fields';
import type { Context } from '../../context';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { enqueue, type Job } from '../../jobs';
import { notFound } from '../../refusals';
import { raiseAlerts } from '../alerts/service';
import type { SeatRow } from '../calls/queries';
import { getMySeat, type Sender } from '../calls/service';
import type { LockedCall } from '../calls/store';
import { sendPush } from '../push/service';
import { findSeatByToken, replaceRelaySession } from './queries';
import { closeSession, openSession, pathOf } from './relay';
import { liveAlert } from './wording';

export const closeRelaySessionJob: Job<{ url: string }> = { name: 'close_relay_session' };

/** The alert refers to the channel, so that whoever loses the channel loses the alert. */
export async function announceBroadcast(
  tx: Transaction,
  { channel, call }: LockedCall,
): Promise<void> {
  if (call.kind !== 'broadcast') return;
  const to = readersOf(channel);
  const text = liveAlert(call.authorName, channel.name);
  const alert = {
    id: call.id,
    kind: call.kind,
    refId: channel.id,
    link: `/broadcasts/${call.id}`,
    urgent: false,
    createdAt: call.startedAt,
  };
  await raiseAlerts(tx, [{ ...alert, refKind: 'channel', to, text }], { push: false });
  await sendPush(tx, {
    ...pushDataOf(alert),
    tag: call.id,
    to,
    text,
    exceptUserIds: [call.authorId],
  });
}

export async function connectToRelay(
  { db, settings }: Context,
  sender: Sender,
  { seatId, sdp }: { seatId: string; sdp: string },
): Promise<Description> {
  const { seat, call } = await getMySeat(db, sender, seatId);
  if (!call.isRelayed || !settings.MEDIA_RELAY_URL) throw notFound('broadcast');
  if (seat.relaySessionUrl) await closeSession(seat.relaySessionUrl);

  // A phone gets the answer only once its session is on record, where it can be ended.
  const { url, answer } = await openSession(settings.MEDIA_RELAY_URL, seat, sdp);
  if (await replaceRelaySession(db, seat, url)) return { type: 'answer', sdp: answer };
  await closeSession(url);
  throw notFound('broadcast');
}

export async function cutOff(tx: Transaction, seats: SeatRow[]): Promise<void> {
  for (const { callId, relaySessionUrl: url } of seats) {
    // One at a time, so that a silent relay holds up only one worker for each broadcast.
    const queue = `media relay ${callId}`;
    if (url) await enqueue(tx, closeRelaySessionJob, { url }, { attempts: 10, queue });
  }
}

export async function mayUseRelay(
  db: Queryable,
  { token, action, path }: { token: string; action: string; path: string },
): Promise<boolean> {
  const seat = idSchema.safeParse(token).success && (await findSeatByToken(db, token));
  return !!seat && path === pathOf(seat) && action === (seat.isHost ? 'publish' : 'read');
}
