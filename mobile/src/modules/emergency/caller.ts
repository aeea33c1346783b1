import {
  emergencyRecords,
  type Emergency,
  type EmergencyCall,
} from '@muster/domain/emergencies/emergency';
import type { Fix } from '@muster/domain/geometry/fix';
import { isUploadDue } from '@muster/domain/positions/uploadRule';
import { SECOND_MS } from '@muster/domain/time';
import { t } from '@/configs/translations';
import { isRefusal } from '@/services/failure';
import { currentUser } from '@/services/profile';
import { oncePerApp, type Services } from '@/services/services';
import { stopAll } from '@/services/subscriptions';
import { connectionStore } from '@/store/connection';
import { myLocationStore } from '@/store/myLocation';
import type { StoreDefinition } from '@/store/stores';
import { coalesce } from '@/utils/coalesce';

export interface MyCall extends EmergencyCall {
  id: string;
  /** Whether the raising, or once cancelled the cancelling, has reached the server. */
  delivery: 'sending' | 'failed' | 'sent';
  /** The server has yet to hear of the call as it now stands. */
  hasNews: boolean;
}

/** Newest first. A call stays until the server says that it is over. */
export const myCallsStore: StoreDefinition<{ calls: MyCall[] }> = {
  name: 'myEmergencyCalls',
  keep: 'user',
  initial: { calls: [] },
};

const RETRY_MS = 2 * SECOND_MS;
// A fix this much older than the press may be from somewhere else, so the next one follows it.
const OUTDATED_FIX_MS = 15 * SECOND_MS;

function lacksPosition({ fix, raisedAt }: MyCall): boolean {
  return !fix || Date.parse(raisedAt) - Date.parse(fix.recordedAt) > OUTDATED_FIX_MS;
}

/** Sends my emergency by itself, so that it never waits behind the outbox. */
class EmergencyCaller {
  constructor(private readonly services: Services) {}

  raise(): void {
    if (this.calls.some(({ isCancelled }) => !isCancelled)) return;
    const { device, stores } = this.services;
    const { fix } = stores.get(myLocationStore).getState();
    const raisedAt = new Date().toISOString();
    this.tell({ id: device.randomId(), raisedAt, fix, isCancelled: false });
  }

  cancel({ id, raisedAt }: Pick<Emergency, 'id' | 'raisedAt'>): void {
    this.tell({ id, raisedAt, fix: null, isCancelled: true });
  }

  sendPosition(fix: Fix): Promise<void> {
    const live = this.calls.find(({ isCancelled }) => !isCancelled);
    if (live) this.update(live.id, { fix, hasNews: true });
    return this.sendNews();
  }

  /**
   * Takes every fix, and sends whatever is unsent. With sharing off, the emergency carries the place
   * of the press and does not follow me. It never rejects.
   */
  offer(fix: Fix): Promise<void> {
    const live = this.calls.find(({ isCancelled }) => !isCancelled);
    const isSharing = currentUser(this.services)?.shareLocation;
    const isDue = live && (lacksPosition(live) || (isSharing && isUploadDue(live.fix, fix)));
    return isDue ? this.sendPosition(fix) : this.sendNews();
  }

  /** Keeps trying while the app is open, until the returned function is called. */
  start(): () => void {
    const { stores, records } = this.services;
    const timer = setInterval(this.sendNews, RETRY_MS);
    const unsubscribe = stopAll(
      stores.get(myLocationStore).subscribe(({ fix }) => fix && void this.offer(fix)),
      stores.get(connectionStore).subscribe((now, before) => {
        if (now.status === 'online' && before.status !== 'online') this.askWhetherOver();
      }),
      records.subscribe(emergencyRecords, () => this.askWhetherOver()),
    );
    this.askWhetherOver();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  /** It never rejects. */
  readonly sendNews = coalesce(async () => {
    for (const call of this.calls.filter(({ hasNews }) => hasNews)) await this.send(call);
  });

  /** A call with no record may have been ended by a dispatcher. The answer to it will tell. */
  private askWhetherOver(): void {
    for (const { id } of this.calls) {
      if (!this.services.records.get(emergencyRecords, id)) this.update(id, { hasNews: true });
    }
    void this.sendNews();
  }

  private async send(call: MyCall): Promise<void> {
    const { id, raisedAt, fix, isCancelled } = call;
    const current = (): MyCall | undefined => this.calls.find((each) => each.id === id);
    try {
      const body = { raisedAt, fix, isCancelled };
      const { data } = await this.services.api.put<Emergency>(`/emergencies/${id}`, body);
      if (call.delivery !== 'sent') this.dismissNotSent(id);
      if (data.endedAt) return this.forget(id);
      if (current()?.isCancelled) return;
      this.update(id, { delivery: 'sent', hasNews: current() !== call });
    } catch (error) {
      if (isCancelled && isRefusal(error)) this.forget(id);
      else if (current()?.delivery === 'sending') await this.sayNotSent(current() ?? call);
    }
  }

  /** By notification too, as the phone may be back in a pocket by the time that the call fails. */
  private async sayNotSent({ id, isCancelled }: MyCall): Promise<void> {
    const { notifications, reportError } = this.services.device;
    const state = isCancelled ? 'cancelFailed' : 'failed';
    this.update(id, { delivery: 'failed' });
    await notifications
      .show({
        title: t(`emergency.mine.${state}`),
        body: t(`emergency.mine.${state}Detail`),
        data: { link: '/', tag: id, urgent: true },
      })
      .catch(reportError);
  }

  private dismissNotSent(id: string): void {
    const { notifications, reportError } = this.services.device;
    notifications.dismiss(id).catch(reportError);
  }

  private tell(call: EmergencyCall & { id: string }): void {
    const others = this.calls.filter(({ id }) => id !== call.id);
    this.calls = [{ ...call, delivery: 'sending', hasNews: true }, ...others];
    void this.sendNews();
  }

  private update(id: string, change: Partial<MyCall>): void {
    this.calls = this.calls.map((call) => (call.id === id ? { ...call, ...change } : call));
  }

  private forget(id: string): void {
    this.calls = this.calls.filter((call) => call.id !== id);
  }

  private get calls(): MyCall[] {
    return this.services.stores.get(myCallsStore).getState().calls;
  }

  private set calls(calls: MyCall[]) {
    this.services.stores.get(myCallsStore).setState({ calls });
  }
}

export const emergencyCaller = oncePerApp((services) => new EmergencyCaller(services));
