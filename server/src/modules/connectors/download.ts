import type { FeedFormat } from '@muster/domain/connectors/kinds';
import { limits } from '@muster/domain/limits';
import { create, isAxiosError, type AxiosResponse } from 'axios';
import { globalHttpAgent, globalHttpsAgent } from 'request-filtering-agent';
import { deniesAccess, orFault, SourceError } from '../sources/faults';
import { withDefaults } from '../sources/formats/address';
import { headersFor, type Secrets } from './secrets';

export interface Access {
  endpoint: string;
  format: FeedFormat;
  secrets: Secrets;
  /** The private hosts that the operator allows. */
  allowedHosts: string[];
}

export interface Budget {
  bytes: number;
  deadline: AbortSignal;
}

const MOST_REDIRECTS = 5;

// These refuse loopback, link-local and private addresses as they connect, after the name resolves.
const PUBLIC_ONLY = { httpAgent: globalHttpAgent, httpsAgent: globalHttpsAgent };

const http = create({
  responseType: 'arraybuffer',
  headers: { 'User-Agent': 'Muster', Accept: '*/*' },
  timeout: limits.feedRequestTimeMs,
  // Each hop of a redirect is judged on its own, and a proxy would hide the address from the guard.
  maxRedirects: 0,
  proxy: false,
  validateStatus: null,
});

export function resolveLink(link: string, base: string): string {
  return orFault('unreachable', () => new URL(link, base).href);
}

function toSourceError(error: unknown, url: URL): SourceError {
  const message = error instanceof Error ? error.message : '';
  const code = isAxiosError(error) ? error.code : undefined;
  if (message.includes('is not allowed')) return new SourceError('private_address', url.hostname);
  if (message.includes('maxContentLength')) return new SourceError('too_large');
  if (code === 'ECONNABORTED' || code === 'ERR_CANCELED') return new SourceError('timed_out');
  return new SourceError('unreachable', url.host);
}

async function request(url: URL, access: Access, budget: Budget): Promise<AxiosResponse<Buffer>> {
  if (!/^https?:$/.test(url.protocol)) throw new SourceError('unreachable', url.protocol);
  const isAllowed = access.allowedHosts.some((host) =>
    [url.hostname, url.host].includes(host.toLowerCase()),
  );
  // A link or redirect to another server is followed without the credentials.
  const secrets = url.origin === new URL(access.endpoint).origin ? access.secrets : {};
  try {
    return await http.get(withDefaults(url.href, secrets.query ?? {}), {
      ...(isAllowed ? {} : PUBLIC_ONLY),
      headers: headersFor(secrets, access.format),
      maxContentLength: budget.bytes,
      signal: budget.deadline,
    });
  } catch (error) {
    throw toSourceError(error, url);
  }
}

/** `address` in the answer is where the redirects ended. */
export async function download(
  start: string,
  access: Access,
  budget: Budget,
): Promise<{ bytes: Buffer; address: string }> {
  let address = start;
  for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects += 1) {
    const { status, headers, data } = await request(new URL(address), access, budget);
    if (status < 300) return { bytes: data, address };
    if (deniesAccess(status)) throw new SourceError('access_denied');
    if (status >= 400 || !headers.location) throw new SourceError('http_error', status);
    address = resolveLink(String(headers.location), address);
  }
  throw new SourceError('too_many_redirects');
}
