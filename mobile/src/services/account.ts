import type { SessionLoss, SignedIn } from '@muster/domain/accounts/signIn';
import { accountRecords, type User } from '@muster/domain/accounts/user';
import type { StoreApi } from 'zustand';
import { sessionStore, type SessionState } from '@/store/session';
import type { Core } from './core';
import type { Sync } from './sync';

interface Wipe {
  /** Another user is signing in over an expired session, whose unsent work waits on disk. */
  keepsOutbox: boolean;
}

type CleanUp = (wipe: Wipe) => Promise<void> | void;

/** Who is signed in, and what becomes of the phone's data when that changes. */
export class Account {
  private readonly cleanUps = new Set<CleanUp>();
  private wiping: Promise<void> | undefined;

  constructor(
    private readonly core: Core,
    private readonly sync: Sync,
  ) {
    core.copy.subscribe((kind) => {
      if (kind !== accountRecords.name || !this.user) return;
      const confirmed = core.copy.get(kind, this.user.id);
      if (confirmed) this.session.setState({ user: confirmed as User });
    });
  }

  get user(): User | null {
    return this.session.getState().user;
  }

  /** Registers what must stop or be deleted before a user's data is wiped: GPS, calls, files. */
  beforeWipe(cleanUp: CleanUp): () => void {
    this.cleanUps.add(cleanUp);
    return () => this.cleanUps.delete(cleanUp);
  }

  async signIn(email: string, code: string): Promise<void> {
    const { api, device, tokens, outbox } = this.core;
    const deviceName = device.modelName;
    const { data } = await api.post<SignedIn>('/auth/verify', { email, code, deviceName });

    await this.wiping;
    const isAnotherUser = this.user?.id !== data.user.id;
    if (isAnotherUser) await this.forgetUser({ keepsOutbox: true });
    await tokens.save(data.token);
    await outbox.open(data.user.id);
    this.session.setState({ user: data.user, isExpired: false, needsSetUp: isAnotherUser });
    this.endRetiredSession();
  }

  /** Wipes the phone at once, unsent work included. The server hears of it as soon as it can. */
  signOut(): Promise<void> {
    this.wiping ??= this.wipe().finally(() => (this.wiping = undefined));
    return this.wiping;
  }

  loseSession(loss: SessionLoss): void {
    if (!this.user) return;
    if (loss === 'session_expired') this.session.setState({ isExpired: true });
    else this.signOut().catch(this.core.device.reportError);
  }

  endRetiredSession(): void {
    const { tokens, api, device } = this.core;
    tokens.endRetiredSession(api).catch(device.reportError);
  }

  private get session(): StoreApi<SessionState> {
    return this.core.stores.get(sessionStore);
  }

  private async wipe(): Promise<void> {
    await this.forgetUser({ keepsOutbox: false });
    await this.core.tokens.retire();
    this.endRetiredSession();
  }

  private async forgetUser(wipe: Wipe): Promise<void> {
    const { stores, copy, outbox } = this.core;
    this.sync.stop();
    await Promise.allSettled([...this.cleanUps].map(async (cleanUp) => cleanUp(wipe)));
    const unwantedIds = wipe.keepsOutbox ? [] : outbox.entries.map(({ id }) => id);
    // A large copy takes long to wipe. After a kill the next start finishes that, but keeps an outbox.
    await Promise.all([stores.forgetUser(), outbox.remove(unwantedIds), copy.wipe()]);
  }
}
