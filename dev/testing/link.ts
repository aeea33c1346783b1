import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** The network between one phone and its test server. */
export interface Link {
  url: string;
  /** The first line of each HTTP request that the phone sent, such as "POST /objects". */
  requests: string[];
  cut: () => void;
  restore: () => void;
  /** The server gets the next request that starts like this, and the phone never hears back. */
  loseAnswerTo: (request: string) => void;
  /** Requests that start like this get a 500 and never reach the server. Null ends that. */
  failRequests: (request: string | null) => void;
  /** From now on the server gets nothing, and the phone is left waiting. */
  stall: () => void;
  close: () => void;
}

const ERROR_BODY = '{"code":"server_error","message":"The server could not do that."}';
const SERVER_ERROR = `HTTP/1.1 500 Error\r\nConnection: close\r\nContent-Type: application/json\r\n\r\n${ERROR_BODY}`;

export async function openLink(serverUrl: string): Promise<Link> {
  const { hostname, port } = new URL(serverUrl);
  const connections = new Set<Socket>();
  const requests: string[] = [];
  let isCut = false;
  let isStalled = false;
  let losing: string | null = null;
  let failing: string | null = null;

  const relay = createServer((phone) => {
    if (isCut) return void phone.destroy();
    const server = connect(Number(port), hostname);
    connections.add(phone);
    server.on('error', () => phone.destroy()).pipe(phone);
    phone.on('error', () => server.destroy()).on('close', () => server.destroy());

    phone.on('data', (data) => {
      const request = /^[A-Z]+ \/\S*/.exec(data.toString('latin1', 0, 500))?.[0];
      if (request) requests.push(request);
      if (failing && request?.startsWith(failing)) phone.end(SERVER_ERROR);
      if (losing && request?.startsWith(losing)) {
        losing = null;
        server
          .unpipe(phone)
          .once('data', () => phone.destroy())
          .resume();
      }
      if (!phone.writableEnded && !isStalled) server.write(data);
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut(): void {
    isCut = true;
    connections.forEach((connection) => connection.destroy());
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    requests,
    cut,
    restore: () => void (isCut = false),
    loseAnswerTo: (request) => void (losing = request),
    failRequests: (request) => void (failing = request),
    stall: () => void (isStalled = true),
    close() {
      cut();
      relay.close();
    },
  };
}
