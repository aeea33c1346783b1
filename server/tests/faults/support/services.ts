import Fastify from 'fastify';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { startFeedServer } from '../../../../dev/testing/feedServer';

// What a deployment calls out to, on loopback. After `hang`, each answers nothing until `recover`.

function createOutage() {
  let held: (() => void)[] | null = null;
  return {
    hang: () => void (held ??= []),
    /** How many calls are waiting for an answer. */
    waiting: () => held?.length ?? 0,
    untilOver: () => new Promise<void>((resolve) => (held ? held.push(resolve) : resolve())),
    recover() {
      held?.forEach((resolve) => resolve());
      held = null;
    },
  };
}

export async function startMailServer() {
  const outage = createOutage();
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, greet) => void outage.untilOver().then(() => greet()),
    async onData(stream, { envelope }, done) {
      const [, body] = (await text(stream)).split(/\r\n\r\n(.*)/s);
      mails.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, body });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  // A killed server resets its connection.
  smtp.on('error', () => {});

  return {
    ...outage,
    mails,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    codeFor: (email) => mails.findLast(({ to }) => to === email).body.match(/\b\d{6}\b/)[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export async function startPushGateway() {
  const outage = createOutage();
  const pushes = [];
  const gateway = Fastify({ forceCloseConnections: true }).post('/api/push', async (request) => {
    await outage.untilOver();
    if (!request.socket.destroyed) pushes.push(...request.body.notifications);
    return { logs: [] };
  });
  const url = await gateway.listen({ host: '127.0.0.1', port: 0 });
  const titles = () => pushes.map(({ title }) => title);
  return { ...outage, url, titles, close: () => gateway.close() };
}

export async function startFeed() {
  const outage = createOutage();
  let records = [];
  const feed = await startFeedServer(() => outage.untilOver().then(() => records));
  return { ...feed, ...outage, serve: (next) => void (records = next) };
}
