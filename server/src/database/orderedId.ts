import { randomUUID } from 'node:crypto';

/** A UUID of version 7. It starts with the time, so rows written together share index pages. */
export function orderedId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
