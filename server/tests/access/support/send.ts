import { once } from 'node:events';

/** Any status of success. */
export const OK = 'ok';

function encode(body) {
  if (body === undefined || body instanceof FormData || body instanceof Blob) return body;
  return new Blob([JSON.stringify(body)], { type: 'application/json' });
}

export async function request(url, caller, call, { params = {}, query = {}, body }) {
  const [method, pattern] = call.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const response = await fetch(`${url}${path}?${new URLSearchParams(query)}`, {
    method,
    headers: caller.token ? { Authorization: `Bearer ${caller.token}` } : {},
    body: encode(body),
  });
  return { status: response.ok ? OK : response.status, text: await response.text() };
}

/** The text also holds what the socket was sent until the reply, or until the event `answeredBy`. */
export async function emit(socket, call, { body, answeredBy }) {
  const heard = [];
  socket.offAny().onAny((...event) => heard.push(event));
  const answer = answeredBy && once(socket, answeredBy);
  const reply = await socket.emitWithAck(call.split(' ')[1], body);
  if (!reply?.error) await answer;
  return { status: reply?.error?.status ?? OK, text: JSON.stringify([reply, heard]) };
}

/** Makes one call of the table, and resolves to its `status` and `text`. */
export function send(server, caller, call, example) {
  if (!call.startsWith('EMIT')) return request(server.url, caller, call, example);
  return server.connect(caller).then(
    (socket) => emit(socket, call, example).finally(() => socket.close()),
    ({ data }) => ({ status: data?.code === 'session_expired' ? 401 : data?.code, text: '' }),
  );
}
