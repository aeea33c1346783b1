import { randomUUID } from 'node:crypto';

/**
 * Behaves as the app does when its server comes and goes: it repeats a write under the same key
 * until it is answered, and follows the feed from its cursor. `nextServer` resolves once one is up.
 */
export function createPhone(account: string, nextServer) {
  const copy = new Map();
  let cursor;
  let link;

  async function follow(server) {
    const socket = await server.connect(server[account]);
    socket.on('feed:page', (page) => {
      if (page.fresh) copy.clear();
      for (const { kind, id, record } of page.changes) copy.set(`${kind} ${id}`, record);
      cursor = page.cursor;
      if (page.more) socket.emit('feed:follow', { cursor });
    });
    await socket.emitWithAck('feed:follow', { cursor });
    return { server, socket };
  }

  async function untilAnswered(attempt) {
    const server = await nextServer();
    try {
      if (link?.server !== server) link = await follow(server);
      return await attempt(server[account], link.socket);
    } catch (error) {
      if (!server.child.killed) throw error;
      phone.repeats += 1;
      return untilAnswered(attempt);
    }
  }

  const phone = {
    repeats: 0,
    reconnect: () => untilAnswered(() => {}),
    post(path, body) {
      const headers = { 'Idempotency-Key': randomUUID() };
      return untilAnswered((caller) => caller.post(path, body, headers));
    },
    say(channelId, text) {
      const message = { id: randomUUID(), channelId, text };
      return untilAnswered((_caller, socket) => socket.emitWithAck('message:send', message));
    },
    recordsOf: (kind) =>
      [...copy].flatMap(([key, record]) => (key.startsWith(`${kind.name} `) ? record : [])),
  };
  return phone;
}
