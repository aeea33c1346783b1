import { chooseLanguage } from '@muster/domain/language';
import { currentLanguage, setLanguage } from '@/configs/translations';
import type { Device } from '@/device/device';
import { onForeground } from '@/services/foreground';
import { changeProfile, currentUser } from '@/services/profile';
import type { Services } from '@/services/services';
import { sessionStore } from '@/store/session';

export function adoptPhoneLanguage(device: Device): void {
  setLanguage(chooseLanguage(device.languageTags()));
}

/** The server words pushes and exports in the account's language. */
async function saveToAccount(services: Services): Promise<void> {
  const user = currentUser(services);
  const language = currentLanguage();
  if (!user || user.language === language) return;
  await services.outbox.add(changeProfile(user, { language }));
}

/**
 * Follows at start, at sign-in, and on return from the phone's settings. A change to the account
 * is left alone, or two phones in different languages would undo each other for ever.
 */
export function followPhoneLanguage(services: Services): () => void {
  const { device, stores } = services;

  function follow(): void {
    adoptPhoneLanguage(device);
    saveToAccount(services).catch(device.reportError);
  }

  follow();
  const subscriptions = [
    onForeground(follow),
    stores.get(sessionStore).subscribe((now, before) => {
      if (now.user?.id !== before.user?.id) follow();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
