import { relayOfferEvent } from '@muster/domain/calls/signalling';
import { readersOf } from '@muster/domain/conversations/readership';
import { z } from 'zod';
import type { App, Context } from '../../context';
import { forbidden } from '../../refusals';
import { restrictAlerts } from '../alerts/withdrawal';
import { callStarted, seatsDropped } from '../calls/store';
import { channelChanged } from '../chat/channelStore';
import { closeSession } from './relay';
import {
  announceBroadcast,
  closeRelaySessionJob,
  connectToRelay,
  cutOff,
  mayUseRelay,
} from './service';

const optionalText = z.string().default('');
const questionSchema = z.object({ token: optionalText, action: z.string(), path: optionalText });

export function registerBroadcasts(app: App, context: Context): void {
  const { db, jobs, reactions, realtime } = context;

  realtime.on(relayOfferEvent, (offer, { data }) => connectToRelay(context, data, offer));

  app.post(
    '/relay/authorize',
    {
      config: { anonymous: true },
      schema: {
        summary: 'Tell MediaMTX whether a token may publish or watch a broadcast',
        body: questionSchema,
        response: { 200: z.object({}) },
      },
    },
    async ({ body }) => {
      if (!(await mayUseRelay(db, body))) throw forbidden('That stream is not open to you.');
      return {};
    },
  );

  jobs.handle(closeRelaySessionJob, ({ url }) => closeSession(url));
  reactions.on(callStarted, announceBroadcast);
  reactions.on(seatsDropped, cutOff);
  reactions.on(channelChanged, (tx, channel) =>
    restrictAlerts(tx, 'channel', channel.id, readersOf(channel)),
  );
}
