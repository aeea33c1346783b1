import { hash } from 'node:crypto';

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
export function storable(text: string): string {
  return text.replaceAll('\0', '').toWellFormed().trim();
}

export function shorten(text: string, length: number): string {
  return text.length <= length ? text : `${storable(text.slice(0, length - 1))}…`;
}

const DIGEST_LENGTH = 22;

export function digest(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return hash('sha256', text, 'base64url').slice(0, DIGEST_LENGTH);
}
