import type { SignedIn } from '@muster/domain/accounts/signIn';
import type { Device } from '@/device/device';
import { Tokens } from '@/services/tokens';
import { sessionStore } from '@/store/session';
import { Stores } from '@/store/stores';

/** Leaves a device as an earlier sign-in would have. */
export async function storeSession(device: Device, { token, user }: SignedIn): Promise<void> {
  new Stores(device).get(sessionStore).setState({ user });
  await new Tokens(device.secrets).save(token);
}
