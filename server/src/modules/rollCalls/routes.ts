import { newAnswerSchema, rollCallSchema } from '@muster/domain/incidents/rollCall';
import { idParamsSchema, idSchema } from '@muster/domain/input/fields';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { incidentChanged } from '../incidents/store';
import { answerRollCall, followIncident, startRollCall } from './service';

export function registerRollCalls(app: App, { db, reactions }: Context): void {
  reactions.on(incidentChanged, (tx, { after }) => followIncident(tx, after));

  app.post(
    '/incidents/:id/roll-calls',
    {
      schema: {
        summary: 'Ask everyone on an incident whether they are OK',
        params: idParamsSchema,
        response: { 201: rollCallSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(db, request, (tx) => startRollCall(tx, request.user, request.params.id));
    },
  );

  app.put(
    '/incidents/:id/roll-calls/:rollCallId/answer',
    {
      schema: {
        summary: 'Answer a roll call',
        params: idParamsSchema.extend({ rollCallId: idSchema }),
        body: newAnswerSchema,
        response: { 200: rollCallSchema },
      },
    },
    (request) => {
      const rollCall = { id: request.params.rollCallId, incidentId: request.params.id };
      return writeOnce(db, request, (tx) =>
        answerRollCall(tx, request.user, rollCall, request.body),
      );
    },
  );
}
