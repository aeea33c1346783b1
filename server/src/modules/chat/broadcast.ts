import { newMessageEvent, type Message } from '@muster/domain/chat/message';
import type { Audience } from '@muster/domain/sync/audience';
import type { Realtime } from '../../realtime/realtime';
import type { Sent } from './messages';

/**
 * Tells each reader's sockets of a committed message, in the first view that includes them. It is
 * addressed to the members of that moment, so no process has a room to keep up to date.
 */
export function broadcast({ io }: Realtime, { message, views }: Sent): Message {
  const told: Audience[] = [];
  for (const { audiences, record } of views) {
    // Socket.IO takes an empty list of rooms to mean everyone.
    if (audiences.length > 0) io.to(audiences).except(told).emit(newMessageEvent.name, record);
    told.push(...audiences);
  }
  return message;
}
