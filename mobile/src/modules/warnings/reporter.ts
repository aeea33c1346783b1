import { objectRecords } from '@muster/domain/objects/mapObject';
import { SECOND_MS } from '@muster/domain/time';
import type { StoreApi } from 'zustand';
import { isRefusal } from '@/services/failure';
import { currentUser } from '@/services/profile';
import { oncePerApp, type Services } from '@/services/services';
import { connectionStore } from '@/store/connection';
import { coalesce } from '@/utils/coalesce';
import { myWarningOf } from './myWarnings';
import { warningsStore } from './stores';

const RETRY_MS = 5 * SECOND_MS;

/**
 * Tells dispatch that a warning arrived or was acknowledged, while location sharing is on. It has a
 * queue of its own, as the outbox does not run in the background and may hold slower work.
 */
class WarningReporter {
  private failedAt = 0;
  private readonly store: StoreApi<typeof warningsStore.initial>;

  constructor(private readonly services: Services) {
    this.store = services.stores.get(warningsStore);
    services.stores.get(connectionStore).subscribe(({ status }) => {
      if (status !== 'online') return;
      this.failedAt = 0;
      void this.send();
    });
  }

  add(hazardIds: string[]): void {
    if (hazardIds.length === 0 || !this.isSharing) return;
    this.store.setState(({ unreportedIds }) => ({
      unreportedIds: [...new Set([...unreportedIds, ...hazardIds])],
    }));
    void this.send();
  }

  /** It never rejects. What could not be sent waits for the next call. */
  readonly send = coalesce(async () => {
    if (Math.abs(Date.now() - this.failedAt) < RETRY_MS) return;
    try {
      for (const hazardId of this.store.getState().unreportedIds) await this.report(hazardId);
    } catch {
      this.failedAt = Date.now();
    }
  });

  private get isSharing(): boolean {
    return currentUser(this.services)?.shareLocation === true;
  }

  private async report(hazardId: string): Promise<void> {
    const { api, copy } = this.services;
    const warning = myWarningOf(this.services, hazardId);
    if (warning && this.isSharing) {
      const isHazardUnsent = !copy.get(objectRecords.name, hazardId);
      if (isHazardUnsent) return;
      await api.put(`/objects/${hazardId}/warning`, warning).catch((error: unknown) => {
        if (!isRefusal(error)) throw error;
      });
    }
    const hasChangedMeanwhile = myWarningOf(this.services, hazardId) !== warning;
    if (hasChangedMeanwhile) return this.report(hazardId);
    this.store.setState(({ unreportedIds }) => ({
      unreportedIds: unreportedIds.filter((id) => id !== hazardId),
    }));
  }
}

export const warningReporter = oncePerApp((services) => new WarningReporter(services));
