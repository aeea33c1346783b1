import {
  messageQuerySchema,
  messageSchema,
  newMessageSchema,
  sendMessageEvent,
  type Message,
} from '@muster/domain/chat/message';
import { idParamsSchema } from '@muster/domain/input/fields';
import { listSchemaOf } from '@muster/domain/input/list';
import { PHOTO_TYPE } from '@muster/domain/objects/attachment';
import type { App, Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import { inOrder } from '../../realtime/inOrder';
import { cleanPhoto } from '../attachments/cleanPhoto';
import { readUpload, sendFile } from '../attachments/transfer';
import { requireStaff } from '../auth/permissions';
import { broadcast } from './broadcast';
import { getChannel } from './channels';
import { listMessages, sendMessage, type Sent } from './messages';
import { getPhoto, sendPhoto } from './photos';

const photoParamsSchema = messageSchema.pick({ channelId: true, id: true });

export function registerMessageRoutes(app: App, { db, realtime }: Context): void {
  // A message's own id drops its duplicates, so it needs no `writeOnce`.
  async function deliver(write: (tx: Transaction) => Promise<Sent>): Promise<Message> {
    return broadcast(realtime, await db.transaction(write));
  }

  realtime.on(
    sendMessageEvent,
    inOrder((input, socket) => deliver((tx) => sendMessage(tx, socket.data.user, input))),
  );

  app.post(
    '/messages',
    {
      schema: {
        summary: 'Send a message without a socket',
        body: newMessageSchema,
        response: { 201: messageSchema },
      },
    },
    ({ user, body }, reply) => {
      reply.code(201);
      return deliver((tx) => sendMessage(tx, user, body));
    },
  );

  app.get(
    '/channels/:id/messages',
    {
      schema: {
        summary: 'List a channel’s messages, newest first',
        params: idParamsSchema,
        querystring: messageQuerySchema,
        response: { 200: listSchemaOf(messageSchema) },
      },
    },
    ({ user, params, query }) => listMessages(db, user, params.id, query),
  );

  app.post(
    '/channels/:channelId/photos/:id',
    {
      schema: {
        summary: 'Send a photo, as a multipart form, under a new message id',
        params: photoParamsSchema,
        response: { 201: messageSchema },
      },
    },
    async (request, reply) => {
      const { user, params } = request;
      // Redrawing a photo is costly, so the sender is checked before that too.
      await getChannel(db, user, params.channelId);
      requireStaff(user);
      const photo = await cleanPhoto((await readUpload(request)).content);
      reply.code(201);
      return deliver((tx) => sendPhoto(tx, user, params, photo));
    },
  );

  app.get(
    '/channels/:channelId/photos/:id',
    { schema: { summary: 'Download a message’s photo', params: photoParamsSchema } },
    async ({ user, params }, reply) =>
      sendFile(reply, PHOTO_TYPE, await getPhoto(db, user, params)),
  );
}
