import { sessionLostEvent } from '@muster/domain/accounts/signIn';
import { audience, audiencesOf } from '@muster/domain/sync/audience';
import { SECOND_MS } from '@muster/domain/time';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../context';
import { listenToDatabase } from '../../database/notifications';
import type { PhoneSocket } from '../../realtime/realtime';
import { findSessionsById, isLive, keepAlive, lossOf, type Session } from './sessions';

const RECHECK_ALL_MS = 30 * SECOND_MS;

function enforce(socket: PhoneSocket, session: Session | undefined): void {
  if (!session || !isLive(session)) {
    socket.emit(sessionLostEvent.name, { code: lossOf(session) });
    socket.disconnect(true);
  } else if (isDeepStrictEqual(audiencesOf(session.user), audiencesOf(socket.data.user))) {
    socket.data.user = session.user;
  } else {
    // Dropping the transport makes the phone reconnect, into the rooms of its new rights.
    socket.conn.close();
  }
}

/** Keeps open sockets in step with their sessions and their users' rights. */
export async function watchSocketAccess(context: Context): Promise<() => Promise<void>> {
  const { db, clock, realtime, settings, log } = context;
  const namespace = realtime.io.sockets;

  async function recheck(sockets: PhoneSocket[]): Promise<void> {
    if (sockets.length === 0) return;
    try {
      const ids = sockets.map((socket) => socket.data.sessionId);
      const sessions = await findSessionsById(db, ids, clock.now());
      const byId = new Map(sessions.map((session) => [session.sessionId, session]));
      for (const socket of sockets) enforce(socket, byId.get(socket.data.sessionId));
      await keepAlive(db, sessions.filter(isLive), clock.now());
    } catch (error) {
      log.warn(error, 'Could not recheck the open sockets');
    }
  }

  function recheckUser(userId: string): void {
    const socketIds = [...(namespace.adapter.rooms.get(audience.user(userId)) ?? [])];
    void recheck(socketIds.flatMap((id) => namespace.sockets.get(id) ?? []));
  }

  const recheckAll = (): void => void recheck([...namespace.sockets.values()]);

  const stopListening = await listenToDatabase(
    settings.DATABASE_URL,
    { access_changed: recheckUser },
    log,
    recheckAll,
  );
  const timer = setInterval(recheckAll, RECHECK_ALL_MS);
  return () => {
    clearInterval(timer);
    return stopListening();
  };
}
