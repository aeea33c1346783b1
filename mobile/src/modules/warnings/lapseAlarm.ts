import { MINUTE_MS } from '@muster/domain/time';
import { t } from '@/configs/translations';
import { oncePerApp, type Services } from '@/services/services';
import { warningChoicesStore } from './stores';

const TAG = 'warnings-stopped';
const SOUNDS_AFTER_MS = 10 * MINUTE_MS;

/**
 * An app that was swiped away, or whose phone restarted, cannot say that its warnings have stopped.
 * So the system holds a notification that says it, and each fix puts that off.
 */
class LapseAlarm {
  private putOffAt = 0;

  constructor(private readonly services: Services) {}

  async putOff(): Promise<void> {
    const { device, stores, account } = this.services;
    const isWanted = account.user && stores.get(warningChoicesStore).getState().inBackground;
    if (!isWanted || Math.abs(Date.now() - this.putOffAt) < MINUTE_MS) return;
    this.putOffAt = Date.now();

    const notification = {
      title: t('warnings.stopped.title'),
      body: t('warnings.stopped.body'),
      data: { link: '/warnings', tag: TAG, urgent: false },
    };
    await Promise.all([
      device.notifications.dismiss(TAG),
      device.notifications.schedule(notification, SOUNDS_AFTER_MS),
    ]).catch(device.reportError);
  }

  cancel(): Promise<void> {
    this.putOffAt = 0;
    return this.services.device.notifications.unschedule(TAG);
  }
}

export const lapseAlarm = oncePerApp((services) => new LapseAlarm(services));
