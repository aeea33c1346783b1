import {
  feedPageEvent,
  followFeedEvent,
  type FeedAnswer,
  type FeedPage,
} from '@muster/domain/sync/feed';
import { MINUTE_MS, SECOND_MS } from '@muster/domain/time';
import type { AxiosRequestConfig } from 'axios';
import { connectionStore, freshnessStore } from '@/store/connection';
import { backoffMs } from '@/utils/backoff';
import { coalesce } from '@/utils/coalesce';
import type { Core } from './core';
import { onForeground } from './foreground';
import { withClockCheck } from './serverTime';
import { connectedEvent, disconnectedEvent } from './socket';
import { stopAll } from './subscriptions';

// Some networks block WebSockets. The feed then arrives over HTTP.
const POLL_MS = 4 * SECOND_MS;
// A connection can die silently, so even a live one is checked.
const LIVE_CHECK_MS = MINUTE_MS;
const PAGE_TIMEOUT_MS = MINUTE_MS;

export interface FeedSync {
  catchUp: () => Promise<void>;
  stop: () => void;
}

export function fetchFeedPage(core: Core, options: AxiosRequestConfig): Promise<FeedPage> {
  return withClockCheck(core, async () => {
    const { data } = await core.api.get<FeedAnswer>('/changes', options);
    return data;
  });
}

/** Keeps the copy in step with the server, and with it knows whether the phone is online. */
export function startFeedSync(core: Core): FeedSync {
  const { device, stores, socket, copy, outbox } = core;
  const connection = stores.get(connectionStore);
  const freshness = stores.get(freshnessStore);
  const stopping = new AbortController();
  const { signal } = stopping;
  let isBehind = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function accept(page: FeedPage): void {
    const keptAll = copy.apply(page);
    isBehind = page.more;
    connection.setState({ status: 'online' });
    freshness.setState(({ syncedAt, hasOverflowed }) => ({
      syncedAt: page.more ? syncedAt : new Date().toISOString(),
      isCaughtUp: !page.more,
      hasOverflowed: !keptAll || (hasOverflowed && !page.fresh),
    }));
  }

  async function fetchPage(): Promise<void> {
    const options = { params: { cursor: copy.cursor }, signal, timeout: PAGE_TIMEOUT_MS };
    accept(await fetchFeedPage(core, options));
  }

  async function follow(): Promise<void> {
    await withClockCheck(core, () => socket.ask(followFeedEvent, { cursor: copy.cursor }));
  }

  // Long runs come over HTTP, which is compressed. The socket takes over once they end.
  async function readToEnd(): Promise<void> {
    if (!socket.isConnected() || !copy.cursor) isBehind = true;
    do {
      while (isBehind) await fetchPage();
      if (socket.isConnected()) await follow();
    } while (isBehind);
  }

  const catchUp = coalesce(async () => {
    if (signal.aborted) return;
    const sent = outbox.entries.filter(({ state }) => state === 'sent');
    try {
      socket.open();
      await readToEnd();
      await outbox.remove(sent.map(({ id }) => id));
      failures = 0;
      catchUpIn(socket.isConnected() ? LIVE_CHECK_MS : POLL_MS);
    } catch {
      if (signal.aborted) return;
      failures += 1;
      goOffline();
      catchUpIn(backoffMs(failures));
    }
  });

  function catchUpIn(delayMs: number): void {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(catchUp, delayMs);
  }

  function goOffline(): void {
    connection.setState({ status: 'offline' });
    socket.close();
  }

  const unsubscribe = stopAll(
    socket.on(feedPageEvent, (page) => {
      accept(page);
      if (page.more) void catchUp();
    }),
    socket.on(connectedEvent, catchUp),
    socket.on(disconnectedEvent, () => catchUpIn(backoffMs(failures))),
    device.network.watch((hasNetwork) => (hasNetwork ? catchUp() : goOffline())),
    onForeground(catchUp),
  );
  void catchUp();

  return {
    catchUp,
    stop() {
      stopping.abort();
      clearTimeout(timer);
      unsubscribe();
      socket.close();
    },
  };
}
