import { QueryClient } from '@tanstack/react-query';
import type { Device } from '@/device/device';
import { Copy } from '@/store/copy/copy';
import { Outbox } from '@/store/outbox/outbox';
import { Records } from '@/store/records';
import { Stores } from '@/store/stores';
import { Account } from './account';
import { createApi, type Credentials } from './api';
import type { Core } from './core';
import { createSocket } from './socket';
import { Sync } from './sync';
import { Tokens } from './tokens';

export interface Services extends Core {
  account: Account;
  sync: Sync;
  /** Caches what is fetched on demand rather than kept in the copy. */
  queries: QueryClient;
}

/** Only wires things together. Nothing is read or sent until `loadSession` and `startApp`. */
export function createServices(device: Device): Services {
  const tokens = new Tokens(device.secrets);
  const credentials: Credentials = {
    readToken: () => tokens.read(),
    onSessionLost: (loss) => account.loseSession(loss),
  };
  const copy = new Copy(device);
  const outbox = new Outbox(device, () => copy.giveUpDiskSpace());
  const core: Core = {
    device,
    tokens,
    copy,
    outbox,
    stores: new Stores(device),
    records: new Records(copy, outbox),
    api: createApi(device.apiUrl, credentials),
    socket: createSocket(device.apiUrl, credentials),
  };
  const sync = new Sync(core);
  const account = new Account(core, sync);

  const failAtOnce = { retry: false, networkMode: 'always' } as const;
  const queries = new QueryClient({
    defaultOptions: { queries: failAtOnce, mutations: { ...failAtOnce, gcTime: 0 } },
  });
  account.beforeWipe(() => queries.clear());

  return { ...core, account, sync, queries };
}

/** Gives a feature one long-lived service of its own, made on first use. */
export function oncePerApp<Service>(
  create: (services: Services) => Service,
): (services: Services) => Service {
  const made = new WeakMap<Services, Service>();
  return (services) => {
    if (!made.has(services)) made.set(services, create(services));
    return made.get(services) as Service;
  };
}
