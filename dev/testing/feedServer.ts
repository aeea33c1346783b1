import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

interface FeedRequest {
  url: URL;
  headers: IncomingHttpHeaders;
}

type Body = string | object;
type Answer = Body | ((url: URL, response: ServerResponse) => Body | Promise<Body>);

export interface FeedServer {
  url: string;
  requests: FeedRequest[];
  /** What it answers from now on. An object is sent as JSON. */
  serve: (answer: Answer) => void;
  /** Makes the address unreachable. */
  close: () => Promise<void>;
  reopen: () => Promise<void>;
}

/** Somebody else's feed, on loopback. */
export async function startFeedServer(first: Answer = []): Promise<FeedServer> {
  const requests: FeedRequest[] = [];
  let answer = first;

  const server = createServer(async ({ url: path = '', headers }, response) => {
    const url = new URL(path, `http://${headers.host}`);
    requests.push({ url, headers });
    const body = typeof answer === 'function' ? await answer(url, response) : answer;
    response.end(typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body));
  });

  async function listen(port: number): Promise<void> {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }
  await listen(0);
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}`,
    requests,
    serve: (next) => void (answer = next),
    reopen: () => listen(port),
    close: () => new Promise((resolve) => server.close(() => resolve()).closeAllConnections()),
  };
}
