import type { PushData } from '@muster/domain/alerts/push';

export interface PushSender {
  /** Reaches each phone that the user is signed in on. Rejects if it is worth trying again. */
  send: (userId: string, title: string, body: string, data: PushData) => Promise<void>;
  /** Resolves to the users for whom it is worth trying again. Rejects if nobody was reached. */
  sendToMany: (userIds: string[], title: string, body: string, data: PushData) => Promise<string[]>;
}
