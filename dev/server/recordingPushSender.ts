import type { PushData } from '@muster/domain/alerts/push';
import type { PushSender } from '@muster/server/modules/push/sender';

export interface SentPush {
  userId: string;
  title: string;
  body: string;
  data: PushData;
}

/** Hands each push to `record` in place of sending it, whether or not the user has a phone. */
export function createRecordingPushSender(record: (push: SentPush) => void): PushSender {
  return {
    send: async (userId, title, body, data) => record({ userId, title, body, data }),
    async sendToMany(userIds, title, body, data) {
      for (const userId of userIds) record({ userId, title, body, data });
      return [];
    },
  };
}
