import { z } from 'zod';
import { limits } from '../limits';

// Ids are compared as text outside the database, so they have one spelling.
export const idSchema = z.guid('This is not a valid id.').toLowerCase();

// PostgreSQL has no year zero, and no zone 16 hours or more from UTC.
const UNSTORABLE_INSTANT = /^0000|[+-](1[6-9]|2\d):\d\d$/;

/** As it is written, and once it is turned to UTC. */
function isStorableInstant(text: string): boolean {
  const year = new Date(text).getUTCFullYear();
  return !UNSTORABLE_INSTANT.test(text) && year >= 1 && year <= 9999;
}

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Enter a date and time.' })
  .refine(isStorableInstant, 'Enter a date and time.');

export function textUpTo(length: number): z.ZodString {
  return z
    .string('Enter some text.')
    .trim()
    .max(length, `Use at most ${length.toLocaleString('en-US')} characters.`);
}

export const titleSchema = textUpTo(limits.titleLength).min(1, 'Enter a title.');
export const nameSchema = textUpTo(limits.nameLength).min(1, 'Enter a name.');
export const notesSchema = textUpTo(limits.notesLength);

export const idParamsSchema = z.object({ id: idSchema });

/** Reads "1,2,3". A blank part is no number, where `Number` would make it zero. */
export function numbersIn(text: string): number[] {
  return text.split(',').map((part) => (part.trim() ? Number(part) : NaN));
}
