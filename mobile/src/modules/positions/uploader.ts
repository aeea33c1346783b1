import type { Fix } from '@muster/domain/geometry/fix';
import { isUploadDue, MOVING_UPLOAD_MS } from '@muster/domain/positions/uploadRule';
import { currentUser } from '@/services/profile';
import { oncePerApp, type Services } from '@/services/services';
import { onConnectionChange } from '@/services/subscriptions';
import { sessionStore } from '@/store/session';

/** Sends fixes over HTTP, which also works in the background. None is ever queued. */
class PositionUploader {
  private lastSent: Fix | null = null;
  private failedAt = 0;
  private isSending = false;

  constructor(private readonly services: Services) {
    // A change to the account may have taken the marker off the map.
    services.stores.get(sessionStore).subscribe(({ user: now }, { user: before }) => {
      const isSameMarker =
        now?.shareLocation === before?.shareLocation && now?.departmentId === before?.departmentId;
      if (!isSameMarker) this.lastSent = null;
    });
    onConnectionChange(services, () => (this.failedAt = 0));
  }

  /** Takes every fix, and sends those that are due while sharing is on. It never rejects. */
  async offer(fix: Fix): Promise<void> {
    const hasJustFailed = Math.abs(Date.now() - this.failedAt) < MOVING_UPLOAD_MS;
    if (this.isSending || hasJustFailed) return;
    if (!this.isSharing() || this.isOutdated(fix) || !isUploadDue(this.lastSent, fix)) return;

    this.isSending = true;
    try {
      await this.services.api.post('/positions', fix);
      this.lastSent = fix;
    } catch {
      this.failedAt = Date.now();
    } finally {
      this.isSending = false;
    }
  }

  /** The screens go on offering their last fix while the background task sends later ones. */
  private isOutdated({ recordedAt }: Fix): boolean {
    const lastAt = this.lastSent ? Date.parse(this.lastSent.recordedAt) : 0;
    // A fix that was dated in the future must not hold back the rest.
    return Date.parse(recordedAt) < lastAt && lastAt <= Date.now();
  }

  /** Switching off counts at once. Switching on counts once the server knows, as it would refuse. */
  private isSharing(): boolean {
    const { user, isExpired } = this.services.stores.get(sessionStore).getState();
    return !isExpired && !!user?.shareLocation && !!currentUser(this.services)?.shareLocation;
  }
}

export const positionUploader = oncePerApp((services) => new PositionUploader(services));
