import type { Credentials } from '@muster/domain/connectors/connector';
import type { FeedFormat } from '@muster/domain/connectors/kinds';
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { unescape } from 'node:querystring';
import { orFault } from '../sources/faults';

export interface Secrets {
  credentials?: Credentials;
  /** Keys that were pasted as part of the address. */
  query?: Record<string, string>;
}

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function keyFrom(secretKey: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', 'connector credentials', 32));
}

export function seal(secrets: Secrets, secretKey: string): string | null {
  if (!secrets.credentials && !secrets.query) return null;
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyFrom(secretKey), nonce);
  const text = Buffer.concat([cipher.update(JSON.stringify(secrets)), cipher.final()]);
  return Buffer.concat([nonce, text, cipher.getAuthTag()]).toString('base64');
}

export function unseal(sealed: string | null, secretKey: string): Secrets {
  if (!sealed) return {};
  return orFault('credentials_unreadable', () => {
    const bytes = Buffer.from(sealed, 'base64');
    const decipher = createDecipheriv(CIPHER, keyFrom(secretKey), bytes.subarray(0, NONCE_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const text = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
    return JSON.parse(Buffer.concat([text, decipher.final()]).toString());
  });
}

const SECRET_PARAMETER =
  /(token|secret|password|(api|access|subscription)[-_]?key)$|^(key|auth|sig|appid)$/i;

/** The address is shown to admins, so a password or key that was pasted in it moves out. */
export function splitEndpoint(address: string): Secrets & { endpoint: string } {
  const url = new URL(address);
  const keys = [...url.searchParams].filter(([name]) => SECRET_PARAMETER.test(name));
  const secrets: Secrets = {};
  if (keys.length > 0) secrets.query = Object.fromEntries(keys);
  if (url.username || url.password) {
    secrets.credentials = { username: unescape(url.username), secret: unescape(url.password) };
  }

  for (const [name] of keys) url.searchParams.delete(name);
  url.username = '';
  url.password = '';
  return { ...secrets, endpoint: url.href };
}

export function headersFor({ credentials }: Secrets, format: FeedFormat): Record<string, string> {
  if (!credentials) return {};
  const { secret, username, header } = credentials;
  if (username) {
    return { Authorization: `Basic ${Buffer.from(`${username}:${secret}`).toString('base64')}` };
  }
  if (header) return { [header]: secret };
  if (format === 'socrata') return { 'X-App-Token': secret };
  return { [format === 'arcgis' ? 'X-Esri-Authorization' : 'Authorization']: `Bearer ${secret}` };
}

/** A feed's error may quote the token that it was sent. */
export function withoutSecrets(text: string, { credentials, query = {} }: Secrets): string {
  const secrets = [credentials?.secret ?? '', ...Object.values(query)].filter(Boolean);
  return secrets.reduce((safe, secret) => {
    // The text may have been cut short in the middle of one.
    const start = safe.indexOf(secret.slice(0, 8));
    return start < 0 ? safe : `${safe.slice(0, start)}…`;
  }, text);
}
