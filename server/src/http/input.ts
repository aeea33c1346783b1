import { limits } from '@muster/domain/limits';
import type { z } from 'zod';
import { invalid } from '../refusals';

const MOST_PROBLEMS = 20;

function isStorable(text: string): boolean {
  // PostgreSQL stores neither a NUL nor half of a surrogate pair.
  return !text.includes('\0') && text.isWellFormed();
}

function refuseUnstorable(value: unknown, path: string[]): void {
  if (typeof value === 'string' && !isStorable(value)) {
    throw invalid({ [path.join('.')]: 'This holds a character that cannot be stored.' });
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= limits.inputDepth) {
    throw invalid({ [path.join('.')]: `This is nested more than ${limits.inputDepth} deep.` });
  }
  for (const [key, inner] of Object.entries(value)) {
    refuseUnstorable(key, path);
    refuseUnstorable(inner, [...path, key]);
  }
}

/** Checks anything that a caller sent, over HTTP or a socket, and names each field at fault. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.infer<Schema> {
  refuseUnstorable(input, []);
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues.slice(0, MOST_PROBLEMS)) {
    const field = path.filter((step) => typeof step === 'string').join('.');
    fields[field || 'body'] ??= message;
  }
  throw invalid(fields);
}
