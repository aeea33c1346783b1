import type { Handler, PhoneSocket } from './realtime';

/** Handles each socket's events one after another. Side by side, they overtake each other. */
export function inOrder<Input, Reply>(handler: Handler<Input, Reply>): Handler<Input, Reply> {
  const latest = new WeakMap<PhoneSocket, Promise<Reply>>();
  return (input, socket) => {
    const reply = Promise.allSettled([latest.get(socket)]).then(() => handler(input, socket));
    latest.set(socket, reply);
    return reply;
  };
}
