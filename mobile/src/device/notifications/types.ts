import type { AlertText } from '@muster/domain/alerts/alert';
import type { PushData, PushDevice } from '@muster/domain/alerts/push';
import type { Permission } from '../permission';

export interface LocalNotification extends AlertText {
  data: PushData;
}

export interface NotificationsAdapter {
  /** Names Android's channels. They must exist before permission or a token is asked for. */
  createChannels: (names: { urgent: string; ordinary: string }) => Promise<void>;
  /** `denied` also when the user has only taken away the sound of a warning. */
  checkPermission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** Null on a phone, or in a build, that cannot receive pushes. */
  getPushDevice: () => Promise<PushDevice | null>;
  /** It makes no sound if a push has just said the same. */
  show: (notification: LocalNotification) => Promise<void>;
  /**
   * The system shows it even if the app has ended by then, and Android repeats it every few hours.
   * It replaces a waiting one with its tag.
   */
  schedule: (notification: LocalNotification, afterMs: number) => Promise<void>;
  unschedule: (tag: string) => Promise<void>;
  dismiss: (tag: string) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Also reports the tap that started the app. */
  onTap: (listener: (data: PushData) => void) => () => void;
}
