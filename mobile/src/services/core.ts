import type { Device } from '@/device/device';
import type { Copy } from '@/store/copy/copy';
import type { Outbox } from '@/store/outbox/outbox';
import type { Records } from '@/store/records';
import type { Stores } from '@/store/stores';
import type { Api } from './api';
import type { LiveSocket } from './socket';
import type { Tokens } from './tokens';

/** The parts that every service builds on. None of them needs a screen. */
export interface Core {
  device: Device;
  stores: Stores;
  copy: Copy;
  outbox: Outbox;
  records: Records;
  tokens: Tokens;
  api: Api;
  socket: LiveSocket;
}
