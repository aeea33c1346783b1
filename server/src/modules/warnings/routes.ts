import { idParamsSchema } from '@muster/domain/input/fields';
import { listQuerySchema, listSchemaOf } from '@muster/domain/input/list';
import { arrivalRecords } from '@muster/domain/warnings/arrival';
import { personInRangeSchema } from '@muster/domain/warnings/reach';
import { warningReportSchema } from '@muster/domain/warnings/warning';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { userChanged } from '../accounts/service';
import { unpublish } from '../feed/publish';
import { objectsChanged } from '../objects/store';
import { positionsReported } from '../positions/service';
import { followNewObjects, forgetArrivalsJob } from './followedTypes';
import { expireHazards, expireHazardsJob, followHazards } from './hazardChanges';
import { secondLookJob, takeSecondLook, warnMovers } from './lookout';
import { pushUnconfirmed, pushWarningsJob } from './push';
import { listReach } from './reach';
import { forgetLeaversWarnings, pruneWarnings, reportWarning } from './service';

export function registerWarnings(app: App, context: Context): void {
  const { db, jobs, reactions } = context;

  app.put(
    '/objects/:id/warning',
    {
      schema: {
        summary: 'Report that my phone warned me of a hazard, or that I acknowledged it',
        params: idParamsSchema,
        body: warningReportSchema,
      },
    },
    async (request, reply) => {
      const { user, params, body } = request;
      await writeOnce(db, request, (tx) => reportWarning(tx, user.id, params.id, body));
      return reply.code(204).send();
    },
  );

  app.get(
    '/objects/:id/reach',
    {
      schema: {
        summary: 'List the people in range of a hazard, and whether its warning reached them',
        params: idParamsSchema,
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(personInRangeSchema) },
      },
    },
    ({ user, params, query }) => listReach(context, user, params.id, query),
  );

  reactions.on(positionsReported, warnMovers);
  reactions.on(objectsChanged, (tx, { revisions }) => followHazards(tx, revisions));
  reactions.on(objectsChanged, followNewObjects);
  reactions.on(userChanged, forgetLeaversWarnings);

  jobs.handle(pushWarningsJob, ({ sounded }) =>
    db.transaction((tx) => pushUnconfirmed(tx, sounded)),
  );
  jobs.handle(secondLookJob, ({ hazardIds }) =>
    db.transaction((tx) => takeSecondLook(tx, hazardIds)),
  );
  jobs.handle(expireHazardsJob, ({ instant }) =>
    db.transaction((tx) => expireHazards(tx, instant)),
  );
  jobs.handle(forgetArrivalsJob, ({ ids }) =>
    db.transaction((tx) => unpublish(tx, arrivalRecords, ids)),
  );
  jobs.hourly('prune_warnings', () => db.transaction(pruneWarnings));
}
