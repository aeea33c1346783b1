import type { SignedIn } from '@muster/domain/accounts/signIn';
import { io, type Socket } from 'socket.io-client';
import type { AccountKey } from '../town/accounts';
import type { Types } from '../town/objectTypes';
import { createCaller, createClient, type Caller, type Client } from './caller';
import type { Recordings } from './controls';
import type { SignedInTown } from './signedInTown';

/** The town's members, signed in on one server: `world.engine4.get('/me')`. */
export interface Members extends Record<AccountKey, Caller> {
  url: string;
  types: Types;
  anonymous: Client;
  connect: (caller: Pick<Caller, 'token'>) => Promise<Socket>;
  closeSockets: () => void;
}

/** The members, and the controls of their test server. */
export interface World extends Members {
  /** Moves the server's clock, and runs the jobs that fall due. */
  passTime: (ms: number) => Promise<void>;
  /** What the server has sent out, once its due jobs have run. */
  recordings: () => Promise<Recordings>;
  mailedCode: (email: string) => Promise<string | undefined>;
  signIn: (email: string, joinCode?: string) => Promise<Caller>;
}

export function membersOf(url: string, { people, tokens, types }: SignedInTown): Members {
  const callers = Object.entries(people).map(([key, user]) => [
    key,
    createCaller(url, user, tokens[user.id] ?? ''),
  ]);
  const sockets: Socket[] = [];

  function connect({ token }: Pick<Caller, 'token'>): Promise<Socket> {
    const socket = io(url, {
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
      reconnection: false,
    });
    sockets.push(socket);
    return new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(socket));
      socket.once('connect_error', reject);
    });
  }

  return {
    ...(Object.fromEntries(callers) as Record<AccountKey, Caller>),
    url,
    types,
    anonymous: createClient(url),
    connect,
    closeSockets: () => sockets.forEach((socket) => socket.close()),
  };
}

/** Empties a test server and seeds it anew: with nothing on the map, or as the whole demo town. */
export async function resetWorld(url: string, { demo = false } = {}): Promise<World> {
  const anonymous = createClient(url);
  const reset = (): Promise<SignedInTown> => anonymous.post('/test/reset', { demo });
  // The last test's final write may still be under way, and deadlock with the emptying.
  const town = await reset().catch((error: { status?: number }) =>
    error.status === 503 ? reset() : Promise.reject(error),
  );

  const recordings = (): Promise<Recordings> => anonymous.post('/test/recordings', {});

  async function mailedCode(email: string): Promise<string | undefined> {
    const { mails } = await recordings();
    return mails.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
  }

  async function signIn(email: string, joinCode?: string): Promise<Caller> {
    await anonymous.post('/auth/request', { email });
    const code = await mailedCode(email);
    const { user, token }: SignedIn = await anonymous.post('/auth/verify', {
      email,
      code,
      joinCode,
    });
    return createCaller(url, user, token);
  }

  return {
    ...membersOf(url, town),
    passTime: (ms) => anonymous.post('/test/pass-time', { ms }),
    recordings,
    mailedCode,
    signIn,
  };
}
