import type { StaffUser } from '@muster/domain/accounts/user';
import {
  buildChannel,
  channelRecords,
  type Channel,
  type NewChannel,
} from '@muster/domain/chat/channel';
import {
  messageRecords,
  photoPathOf,
  sendMessageEvent,
  type Message,
} from '@muster/domain/chat/message';
import { bylineOf } from '@muster/domain/conversations/readership';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import { effect, type Effect, type Write } from '@/store/outbox/write';

/** The `seq` of a message that the server has not numbered yet. */
export const UNNUMBERED = 0;

interface Origin {
  id: string;
  channel: Channel;
  author: StaffUser;
}

function showMessage({ id, channel, author }: Origin, content: Partial<Message>): Effect {
  return effect.add(messageRecords, {
    id,
    channelId: channel.id,
    seq: UNNUMBERED,
    ...bylineOf(author),
    text: '',
    attachmentUrl: null,
    objectId: null,
    sentAt: new Date().toISOString(),
    ...content,
  });
}

export function sendText(origin: Origin, text: string, objectId: string | null): Write {
  const { id, channel } = origin;
  const payload = { id, channelId: channel.id, text, objectId };
  return {
    label: t('chat.messageTo', { name: channel.name }),
    text,
    subjectId: id,
    needs: [channel.id],
    request: { via: 'socket', event: sendMessageEvent.name, payload, fallbackPath: '/messages' },
    effects: [showMessage(origin, { text, objectId })],
  };
}

export function sendPhoto(origin: Origin, file: LocalFile): Write {
  const { id, channel } = origin;
  const path = photoPathOf({ id, channelId: channel.id });
  return {
    label: t('chat.photoTo', { name: channel.name }),
    subjectId: id,
    needs: [channel.id],
    request: { via: 'upload', path, file },
    effects: [showMessage(origin, { attachmentUrl: path })],
  };
}

export function openChannel(id: string, author: StaffUser, input: NewChannel): Write {
  return {
    label: t('chat.openNamed', { name: input.name }),
    subjectId: id,
    needs: input.objectId ? [input.objectId] : [],
    request: { via: 'http', method: 'POST', path: '/channels', body: { ...input, id } },
    effects: [effect.add(channelRecords, buildChannel(input, { id, author, now: new Date() }))],
  };
}
