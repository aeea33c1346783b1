import type { App, Context } from '../../context';
import { userChanged } from '../accounts/service';
import { agreementEnded } from '../agreements/partners';
import { incidentChanged } from '../incidents/store';
import { objectsChanged } from '../objects/store';
import { registerChannelRoutes } from './channelRoutes';
import { registerMessageRoutes } from './messageRoutes';
import { pushMessage, pushMessageJob } from './push';
import {
  dropLeaver,
  followCards,
  followDispatchers,
  followIncident,
  withdrawGroups,
} from './reactions';

export function registerChat(app: App, context: Context): void {
  const { db, jobs, reactions } = context;
  registerChannelRoutes(app, context);
  registerMessageRoutes(app, context);

  jobs.handle(pushMessageJob, ({ messageId }) =>
    db.transaction((tx) => pushMessage(tx, messageId)),
  );
  reactions.on(incidentChanged, followIncident);
  reactions.on(userChanged, followDispatchers);
  reactions.on(userChanged, dropLeaver);
  reactions.on(objectsChanged, followCards);
  reactions.on(agreementEnded, withdrawGroups);
}
