import { connectionStore } from '@/store/connection';
import { dependsOn, isUpload, queuedEntries, type OutboxEntry } from '@/store/outbox/entry';
import { backoffMs } from '@/utils/backoff';
import { coalesce } from '@/utils/coalesce';
import type { Core } from './core';
import { CallFailure, describeFailure, isRefusal } from './failure';
import { connectedEvent } from './socket';
import { onConnectionChange, stopAll } from './subscriptions';
import { upload } from './upload';

const SERVER_ERRORS_BEFORE_PARKING = 5;

type PickNext = (queued: OutboxEntry[]) => OutboxEntry | undefined;

const nextWrite: PickNext = (queued) => queued.find((entry) => !isUpload(entry));

const nextUpload: PickNext = (queued) =>
  queued.find((entry) => isUpload(entry) && !queued.some((other) => dependsOn(entry, other)));

function transmit(core: Core, { id, request }: OutboxEntry): Promise<unknown> {
  const headers = { 'Idempotency-Key': id };
  switch (request.via) {
    case 'http':
      return core.api.request({
        method: request.method,
        url: request.path,
        data: request.body,
        headers,
      });
    case 'socket':
      return core.socket.isConnected()
        ? core.socket.ask({ name: request.event }, request.payload)
        : core.api.post(request.fallbackPath, request.payload);
    case 'upload':
      return upload(core, { path: request.path, file: request.file, headers });
  }
}

function afterFailure(entry: OutboxEntry, error: unknown): Partial<OutboxEntry> {
  const reason = describeFailure(error);
  if (isRefusal(error)) return { state: 'refused', reason };

  const isServerError = error instanceof CallFailure && error.status === 500;
  const serverErrors = entry.serverErrors + (isServerError ? 1 : 0);
  return serverErrors < SERVER_ERRORS_BEFORE_PARKING
    ? { state: 'waiting', serverErrors }
    : { state: 'parked', reason };
}

/** Sends an entry and records the outcome. False if it has to be tried again. */
async function attempt(core: Core, entry: OutboxEntry, maySend: () => boolean): Promise<boolean> {
  const { device, outbox } = core;
  await outbox.update(entry.id, { mayHaveArrived: true }).catch(device.reportError);
  if (!maySend()) return false;
  const outcome = await transmit(core, entry).then(
    (): Partial<OutboxEntry> => ({ state: 'sent' }),
    (error: unknown) => afterFailure(entry, error),
  );
  if (!maySend()) return false;
  await outbox.update(entry.id, outcome).catch(device.reportError);
  return outcome.state !== 'waiting';
}

/** One pass that ends at the first failure, for a background task. Files wait for the app. */
export async function sendQueuedWrites(core: Core, maySend: () => boolean): Promise<void> {
  while (maySend()) {
    const entry = nextWrite(queuedEntries(core.outbox.entries));
    if (!entry || !(await attempt(core, entry, maySend))) return;
  }
}

function startLane(core: Core, pickNext: PickNext, catchUp: () => void): () => void {
  const { stores, socket, outbox } = core;
  const connection = stores.get(connectionStore);
  let isStopped = false;
  let failures = 0;
  let pause: ReturnType<typeof setTimeout> | undefined;

  async function send(entry: OutboxEntry): Promise<void> {
    const isSettled = await attempt(core, entry, () => !isStopped);
    if (isStopped) return;
    failures = isSettled ? 0 : failures + 1;
    if (failures > 0) pause = setTimeout(resume, backoffMs(failures));
    catchUp();
  }

  const drain = coalesce(async () => {
    while (!isStopped && !pause && connection.getState().status === 'online') {
      const entry = pickNext(queuedEntries(outbox.entries));
      if (!entry) return;
      await send(entry);
    }
  });

  function resume(): void {
    clearTimeout(pause);
    pause = undefined;
    void drain();
  }

  const unsubscribe = stopAll(
    outbox.store.subscribe(drain),
    onConnectionChange(core, resume),
    socket.on(connectedEvent, resume),
  );
  return () => {
    isStopped = true;
    clearTimeout(pause);
    unsubscribe();
  };
}

/** Replays the outbox in order. Files have a lane of their own, so a photo holds nothing up. */
export function startOutboxSender(core: Core, catchUp: () => void): () => void {
  const stopWrites = startLane(core, nextWrite, catchUp);
  const stopUploads = startLane(core, nextUpload, catchUp);
  return () => {
    stopWrites();
    stopUploads();
  };
}
