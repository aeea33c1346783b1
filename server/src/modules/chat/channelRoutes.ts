import {
  channelQuerySchema,
  channelSchema,
  joinEvent,
  newChannelSchema,
} from '@muster/domain/chat/channel';
import { readMarkChangeSchema, readMarkSchema } from '@muster/domain/conversations/readMark';
import { idParamsSchema } from '@muster/domain/input/fields';
import { listSchemaOf } from '@muster/domain/input/list';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { closeChannel, createChannel, getChannel, listChannels, markChannel } from './channels';

export function registerChannelRoutes(app: App, { db, realtime }: Context): void {
  realtime.on(joinEvent, ({ channelId }, socket) => getChannel(db, socket.data.user, channelId));

  app.get(
    '/channels',
    {
      schema: {
        summary: 'List my open channels, or my closed ones',
        querystring: channelQuerySchema,
        response: { 200: listSchemaOf(channelSchema) },
      },
    },
    ({ user, query }) => listChannels(db, user, query),
  );

  app.get(
    '/channels/:id',
    {
      schema: {
        summary: 'Read a channel',
        params: idParamsSchema,
        response: { 200: channelSchema },
      },
    },
    ({ user, params }) => getChannel(db, user, params.id),
  );

  app.post(
    '/channels',
    {
      schema: {
        summary: 'Open a group or a public channel',
        body: newChannelSchema,
        response: { 201: channelSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(db, request, (tx) => createChannel(tx, request.user, request.body));
    },
  );

  app.post(
    '/channels/:id/close',
    {
      schema: {
        summary: 'Close a group or a public channel',
        params: idParamsSchema,
        response: { 200: channelSchema },
      },
    },
    (request) => writeOnce(db, request, (tx) => closeChannel(tx, request.user, request.params.id)),
  );

  app.patch(
    '/channels/:id/mark',
    {
      schema: {
        summary: 'Mark how far I have read in a channel, or mute it',
        params: idParamsSchema,
        body: readMarkChangeSchema,
        response: { 200: readMarkSchema },
      },
    },
    (request) =>
      writeOnce(db, request, (tx) =>
        markChannel(tx, request.user, request.params.id, request.body),
      ),
  );
}
