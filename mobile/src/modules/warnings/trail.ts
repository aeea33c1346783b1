import type { Fix } from '@muster/domain/geometry/fix';
import { STALE_AFTER_MS } from '@muster/domain/positions/position';
import { SECOND_MS } from '@muster/domain/time';
import type { StoreApi } from 'zustand';
import { oncePerApp, type Services } from '@/services/services';
import { trailStore } from './stores';

// Fixes come every second, which is too often to write to disk.
const SAVE_EVERY_MS = 10 * SECOND_MS;

export function msBetween(earlier: Fix, later: Fix): number {
  return Date.parse(later.recordedAt) - Date.parse(earlier.recordedAt);
}

/** The phone's latest fix, whether it came in front or in the background. */
class Trail {
  private unsaved: Fix | null = null;
  private readonly store: StoreApi<typeof trailStore.initial>;

  constructor({ stores, account }: Services) {
    this.store = stores.get(trailStore);
    account.beforeWipe(() => void (this.unsaved = null));
  }

  get latest(): Fix | null {
    return this.unsaved ?? this.store.getState().savedFix;
  }

  latestWithin(ms: number): Fix | null {
    const { latest } = this;
    return latest && Date.now() - Date.parse(latest.recordedAt) < ms ? latest : null;
  }

  add(fix: Fix): void {
    this.noteLapseBefore(fix);
    this.unsaved = fix;
    const { savedFix } = this.store.getState();
    if (!savedFix || Math.abs(msBetween(savedFix, fix)) >= SAVE_EVERY_MS) this.save();
  }

  save(): void {
    this.store.setState({ savedFix: this.latest });
  }

  private noteLapseBefore(fix: Fix): void {
    const { trackedSince } = this.store.getState();
    if (!this.latest || trackedSince === null) return;
    const from = Math.max(trackedSince, Date.parse(this.latest.recordedAt));
    const to = Math.min(Date.now(), Date.parse(fix.recordedAt));
    if (to - from > STALE_AFTER_MS) this.store.setState({ lapse: { from, to } });
  }
}

export const trail = oncePerApp((services) => new Trail(services));
