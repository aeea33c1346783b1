import { randomUUID } from 'node:crypto';
import { formWith, tinyJpeg } from '../../../../dev/testing/uploads';
import { about, SECRET, sending } from '../support/scene';
import { OK } from '../support/send';

export async function aChannel(fire) {
  const channelId = await fire.add('/channels', { name: SECRET, scope: 'department' });
  await fire.add('/messages', { channelId, text: SECRET });
  return channelId;
}

const joining = async (fire) => ({ body: { channelId: await aChannel(fire) } });
const saying = async (fire) => ({ body: { channelId: await aChannel(fire), text: 'Water on' } });

async function sendingAPhoto(fire) {
  return {
    params: { channelId: await aChannel(fire), id: randomUUID() },
    body: formWith(tinyJpeg),
  };
}

async function aPhoto(fire) {
  const { params, body } = await sendingAPhoto(fire);
  await fire.add(`/channels/${params.channelId}/photos/${params.id}`, body);
  return { params };
}

const aPost = (fire) => fire.add('/posts', { scope: 'internal', title: SECRET, body: SECRET });
const aReply = async (fire) => fire.add(`/posts/${await aPost(fire)}/replies`, { body: SECRET });

export const conversationRows = [
  ['GET /channels', 401, OK, OK, about(aChannel)],
  ['POST /channels', 401, 403, OK, sending({ name: 'Drill', scope: 'department' })],
  ['GET /channels/:id', 401, 404, 404, about(aChannel)],
  ['POST /channels/:id/close', 401, 404, 404, about(aChannel)],
  ['PATCH /channels/:id/mark', 401, 404, 404, about(aChannel, { muted: true })],
  ['GET /channels/:id/messages', 401, 404, 404, about(aChannel)],
  ['POST /channels/:channelId/photos/:id', 401, 404, 404, sendingAPhoto],
  ['GET /channels/:channelId/photos/:id', 401, 404, 404, aPhoto],
  ['POST /messages', 401, 404, 404, saying],
  ['EMIT message:send', 401, 404, 404, saying],
  ['EMIT join', 401, 404, 404, joining],

  ['GET /posts', 401, OK, OK, about(aPost)],
  ['POST /posts', 401, 403, OK, sending({ scope: 'internal', title: 'Drill', body: 'At noon.' })],
  ['GET /posts/:id', 401, 404, 404, about(aPost)],
  ['PATCH /posts/:id', 401, 404, 404, about(aPost, { pinned: true })],
  ['DELETE /posts/:id', 401, 404, 404, about(aPost)],
  ['PATCH /posts/:id/mark', 401, 404, 404, about(aPost, { readSeq: 1 })],
  ['GET /posts/:id/replies', 401, 404, 404, about(aPost)],
  ['POST /posts/:id/replies', 401, 404, 404, about(aPost, { body: 'Noted.' })],
  ['DELETE /replies/:id', 401, 404, 404, about(aReply)],
];
