import { randomUUID } from 'node:crypto';
import { findSeat } from '../../../src/modules/calls/queries';
import { seatAll } from '../../calls/support';
import { aChannel } from './conversations';

/** Fire's admin starts it, and the `others` join. */
async function aCall(fire, kind, others = []) {
  const channelId = await aChannel(fire);
  const seats = await seatAll(fire.server, [fire.admin, ...others], { channelId, kind });
  const [seatId, otherSeatId] = seats.map((seat) => fire.keep({ id: seat.seatId }).id);
  return { channelId, seatId, otherSeatId, callId: fire.keep({ id: seats[0].reply.callId }).id };
}

function fromASeat(kind, input = {}) {
  return async (fire) => ({ body: { seatId: (await aCall(fire, kind)).seatId, ...input } });
}

async function joining(fire) {
  const { channelId, callId } = await aCall(fire, 'audio');
  const body = { seatId: randomUUID(), channelId, callId, kind: 'audio' };
  return { by: await fire.addResponder(), body };
}

async function declining(fire) {
  return { by: await fire.addResponder(), body: { callId: (await aCall(fire, 'audio')).callId } };
}

async function signalling(fire) {
  const { seatId, otherSeatId } = await aCall(fire, 'audio', [await fire.addResponder()]);
  const description = { type: 'offer', sdp: 'v=0' };
  return { body: { seatId, toSeatId: otherSeatId, attempt: 1, description } };
}

async function askingAsTheRelay(fire) {
  const { seatId, callId } = await aCall(fire, 'broadcast');
  const { relayToken } = await findSeat(fire.db, seatId);
  const guess = { token: seatId, action: 'publish', path: `broadcasts/${callId}` };
  return { guess, body: { ...guess, token: relayToken } };
}

export const callRows = [
  ['EMIT call:join', 401, 404, 404, joining],
  ['EMIT call:update', 401, 404, 404, fromASeat('audio', { isMuted: true, isCameraOn: false })],
  ['EMIT call:leave', 401, 404, 404, fromASeat('audio')],
  ['EMIT call:decline', 401, 404, 404, declining],
  ['EMIT call:signal', 401, 404, 404, signalling],
  ['EMIT call:ice', 401, 404, 404, fromASeat('video')],
  ['EMIT call:relay', 401, 404, 404, fromASeat('broadcast', { sdp: 'v=0' })],
  ['POST /relay/authorize', 403, 403, 403, askingAsTheRelay],
];
