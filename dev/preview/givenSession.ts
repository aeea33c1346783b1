import type { SignedIn } from '@muster/domain/accounts/signIn';
import type { Device } from '@/device/device';
import { storeSession } from '../testing/storeSession';

declare global {
  interface Window {
    /** Lets a journey start signed in. */
    musterSession?: SignedIn;
  }
}

export async function adoptGivenSession(device: Device): Promise<void> {
  if (window.musterSession) await storeSession(device, window.musterSession);
}
