import type { SecretsAdapter } from '@/device/secrets/types';
import { bearer, type Api } from './api';
import { CallFailure } from './failure';

const CURRENT = 'session-token';
const RETIRED = 'retired-token';

export class Tokens {
  private current: string | null | undefined;

  constructor(private readonly secrets: SecretsAdapter) {}

  async read(): Promise<string | null> {
    if (this.current === undefined) this.current = await this.secrets.read(CURRENT);
    return this.current;
  }

  async save(token: string): Promise<void> {
    await this.secrets.write(CURRENT, token);
    this.current = token;
  }

  /** Sets the token aside until the server has ended its session, which offline has to wait. */
  async retire(): Promise<void> {
    const token = await this.read();
    if (!token) return;
    this.current = null;
    await this.secrets.write(RETIRED, token);
    await this.secrets.remove(CURRENT);
  }

  async endRetiredSession(api: Api): Promise<void> {
    const token = await this.secrets.read(RETIRED);
    if (!token) return;
    try {
      await api.post('/auth/sign-out', {}, { headers: { Authorization: bearer(token) } });
    } catch (error) {
      const isOverAlready = error instanceof CallFailure && error.status === 401;
      if (!isOverAlready) return;
    }
    await this.secrets.remove(RETIRED);
  }
}
