import { sessionLostEvent } from '@muster/domain/accounts/signIn';
import type { Problem } from '@muster/domain/input/problem';
import type { ClientEvent, ServerEvent, SocketRefusal } from '@muster/domain/socket';
import { SECOND_MS } from '@muster/domain/time';
import { io } from 'socket.io-client';
import type { z } from 'zod';
import { ANSWER_TIMEOUT_MS, isSessionLoss, type Credentials } from './api';
import { CallFailure } from './failure';

export const connectedEvent: ServerEvent<void> = { name: 'connect' };
export const disconnectedEvent: ServerEvent<void> = { name: 'disconnect' };

export interface LiveSocket {
  isConnected: () => boolean;
  /** Also after the server refused the handshake, when Socket.IO stops trying by itself. */
  open: () => void;
  close: () => void;
  on: <Payload>(event: ServerEvent<Payload>, listener: (payload: Payload) => void) => () => void;
  /** Rejects with a `CallFailure`, at once while disconnected. Nothing is buffered. */
  ask: <Schema extends z.ZodType, Reply>(
    event: Partial<ClientEvent<Schema, Reply>> & { name: string },
    input: z.input<Schema>,
  ) => Promise<Reply>;
}

function isRefused(reply: unknown): reply is SocketRefusal {
  return typeof reply === 'object' && reply !== null && 'error' in reply;
}

export function createSocket(url: string, { readToken, onSessionLost }: Credentials): LiveSocket {
  const socket = io(url, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 30 * SECOND_MS,
    auth: (send) => {
      readToken().then(
        (token) => send({ token, frames: true }),
        () => socket.disconnect(),
      );
    },
  });

  const on: LiveSocket['on'] = ({ name }, listener) => {
    socket.on(name, listener);
    return () => void socket.off(name, listener);
  };

  on(sessionLostEvent, ({ code }) => onSessionLost(code));
  socket.on('connect_error', ({ data }: Error & { data?: Problem }) => {
    if (isSessionLoss(data?.code)) onSessionLost(data.code);
  });

  return {
    on,
    isConnected: () => socket.connected,
    open() {
      if (!socket.active) socket.connect();
    },
    close: () => void socket.disconnect(),
    async ask({ name }, input) {
      if (!socket.connected) throw new CallFailure();
      const reply = await socket
        .timeout(ANSWER_TIMEOUT_MS)
        .emitWithAck(name, input)
        .catch(() => Promise.reject(new CallFailure()));
      if (isRefused(reply)) throw new CallFailure(reply.error.status, reply.error);
      return reply;
    },
  };
}
