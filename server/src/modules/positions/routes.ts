import { isStaff } from '@muster/domain/accounts/roles';
import type { User } from '@muster/domain/accounts/user';
import { fixSchema, type Fix } from '@muster/domain/geometry/fix';
import { listQuerySchema, listSchemaOf, toList } from '@muster/domain/input/list';
import { watchPositionsEvent } from '@muster/domain/positions/frame';
import {
  livePositionSchema,
  reportPositionEvent,
  type LivePosition,
} from '@muster/domain/positions/position';
import type { App, Context } from '../../context';
import { whileRunning } from '../../lifecycle';
import { forbidden } from '../../refusals';
import { userChanged } from '../accounts/service';
import { requireStaff } from '../auth/permissions';
import { inBatches } from './inBatches';
import { Frames } from './live/frames';
import { listVisiblePositions } from './queries';
import { followUserChange, reportPositions, type SentFix } from './service';
import { prunePositions } from './store';

export function registerPositions(app: App, context: Context): void {
  const { db, clock, jobs, reactions, realtime } = context;
  // A replayed fix changes nothing, so reports need no `writeOnce` and can share a transaction.
  const saveFix = inBatches((sent: SentFix[]) => db.transaction((tx) => reportPositions(tx, sent)));

  async function report(user: User, fix: Fix): Promise<LivePosition> {
    const { id } = requireStaff(user);
    const position = (await saveFix({ userId: id, fix })).get(id);
    if (!position) throw forbidden('Location sharing is off.');
    return position;
  }

  app.post(
    '/positions',
    {
      // A city's phones call this thousands of times a second.
      logLevel: 'warn',
      schema: {
        summary: 'Report where I am, and read back my latest position',
        body: fixSchema,
        response: { 201: livePositionSchema },
      },
    },
    async ({ user, body }, reply) => reply.code(201).send(await report(user, body)),
  );

  app.get(
    '/positions',
    {
      schema: {
        summary: 'List the latest positions that I may see',
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(livePositionSchema) },
      },
    },
    async ({ user, query }) => toList(await listVisiblePositions(db, user, query), query.limit),
  );

  const frames = new Frames(context);
  whileRunning(app, () => frames.start());
  realtime.io.on('connection', (socket) => {
    if (isStaff(socket.data.user) && !socket.handshake.auth.frames) frames.listen(socket);
    socket.on('disconnect', () => frames.drop(socket));
  });
  realtime.on(reportPositionEvent, (fix, socket) => report(socket.data.user, fix));
  realtime.on(watchPositionsEvent, ({ bbox }, socket) => {
    requireStaff(socket.data.user);
    if (bbox) frames.watch(socket, bbox);
    else frames.drop(socket);
  });

  reactions.on(userChanged, followUserChange);
  jobs.hourly('prune_positions', () => prunePositions(db, clock.now()));
}
