import { channelOf, type PushData } from '@muster/domain/alerts/push';
import { SECOND_MS } from '@muster/domain/time';
import { create } from 'axios';
import { z } from 'zod';
import type { Queryable } from '../../database/database';
import { inChunks } from '../../inChunks';
import type { Settings } from '../../settings';
import { findDevices, removeDevices, type RegisteredDevice } from './queries';
import type { PushSender } from './sender';

// gorush's default for `max_notification`.
const ENTRIES_PER_CALL = 100;
const TIMEOUT_MS = 15 * SECOND_MS;

// How APNs and FCM say that the app is no longer on the phone.
const DEAD_TOKEN = /unregistered|not.?registered|entity was not found/i;

const answerSchema = z.object({
  logs: z
    .array(z.object({ type: z.string(), notif_id: z.string().optional(), error: z.string() }))
    .nullish(),
});

interface Content {
  title: string;
  body: string;
  data: PushData;
}

function toEntry(device: RegisteredDevice, { title, body, data }: Content, topic: string): object {
  const entry = {
    // gorush masks tokens in its answer, so a failure is matched by this.
    notif_id: device.sessionId,
    tokens: [device.token],
    title,
    message: body,
    priority: 'high',
    // expo-notifications reads a push's data from this key alone.
    data: { body: data },
  };
  if (device.platform === 'android') {
    const notification = { channel_id: channelOf(data), tag: data.tag };
    return { ...entry, platform: 2, android: { priority: 'high', notification } };
  }
  return {
    ...entry,
    platform: 1,
    topic,
    sound: 'default',
    collapse_id: data.tag,
    interruption_level: data.urgent ? 'time-sensitive' : 'active',
  };
}

/** Posts to the operator's gorush-compatible gateway. Null if they run none. */
export function createGorushSender(db: Queryable, settings: Settings): PushSender | null {
  if (!settings.PUSH_GATEWAY_URL) return null;
  const baseURL = settings.PUSH_GATEWAY_URL.replace(/\/api\/push\/?$/, '');
  const gateway = create({ baseURL, timeout: TIMEOUT_MS, maxRedirects: 0 });

  /** Forgets dead tokens, and returns the devices that failed for any other reason. */
  async function post(devices: RegisteredDevice[], content: Content): Promise<RegisteredDevice[]> {
    const notifications = devices.map((each) => toEntry(each, content, settings.PUSH_IOS_TOPIC));
    const { data } = await gateway.post('/api/push', { notifications });
    const failures = answerSchema.parse(data).logs?.filter(({ type }) => type === 'failed-push');
    const errors = new Map(failures?.map((failure) => [failure.notif_id, failure.error]));

    const dead = devices.filter(({ sessionId }) => DEAD_TOKEN.test(errors.get(sessionId) ?? ''));
    await removeDevices(db, dead);
    return devices.filter((device) => errors.has(device.sessionId) && !dead.includes(device));
  }

  const sendToMany: PushSender['sendToMany'] = async (userIds, title, body, data) => {
    const missed = new Set<string>();
    for (const devices of inChunks(await findDevices(db, userIds), ENTRIES_PER_CALL)) {
      for (const { userId } of await post(devices, { title, body, data })) missed.add(userId);
    }
    return [...missed];
  };

  return {
    sendToMany,
    async send(userId, title, body, data) {
      const missed = await sendToMany([userId], title, body, data);
      if (missed.length > 0) throw new Error('The push gateway could not deliver a notification.');
    },
  };
}
