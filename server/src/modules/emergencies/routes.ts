import { emergencyCallSchema, emergencySchema } from '@muster/domain/emergencies/emergency';
import { idParamsSchema } from '@muster/domain/input/fields';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { incidentChanged } from '../incidents/store';
import { acknowledgeEmergency, endEmergency, followParticipants, takeCall } from './service';

export function registerEmergencies(app: App, { db, reactions }: Context): void {
  app.put(
    '/emergencies/:id',
    {
      schema: {
        summary: 'Raise, move or cancel my emergency',
        params: idParamsSchema,
        body: emergencyCallSchema,
        response: { 200: emergencySchema },
      },
    },
    // A replay changes nothing, and `writeOnce` would keep the position in its stored answer.
    ({ user, params, body }) => db.transaction((tx) => takeCall(tx, user, params.id, body)),
  );

  app.post(
    '/emergencies/:id/acknowledgements',
    { schema: { summary: 'Tell the caller that I have seen it', params: idParamsSchema } },
    async (request, reply) => {
      const { user, params } = request;
      await writeOnce(db, request, (tx) => acknowledgeEmergency(tx, user, params.id));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/emergencies/:id',
    { schema: { summary: 'End an emergency', params: idParamsSchema } },
    async (request, reply) => {
      await writeOnce(db, request, (tx) => endEmergency(tx, request.user, request.params.id));
      return reply.code(204).send();
    },
  );

  reactions.on(incidentChanged, followParticipants);
}
