import type { AlertText } from '@muster/domain/alerts/alert';
import type { Channel } from '@muster/domain/chat/channel';
import type { Message } from '@muster/domain/chat/message';
import type { Translated } from '@muster/domain/language';

/** It says nothing of a card, which not every reader may see. */
export function messagePush({ name, scope }: Channel, message: Message): Translated<AlertText> {
  const from = scope === 'public' ? '' : `${message.authorName}: `;
  return {
    en: { title: name, body: from + (message.text || (message.call ? 'Missed call' : 'Photo')) },
    es: { title: name, body: from + (message.text || (message.call ? 'Llamada perdida' : 'Foto')) },
  };
}
