import { z } from 'zod';
import { languageSchema } from '../language';
import type { ServerEvent } from '../socket';
import { joinCodeTextSchema } from './joinCode';
import { userSchema } from './user';

export const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'Enter an email address, like you@yourcity.gov.');

export const SIGN_IN_CODE_LENGTH = 6;

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Proves that the caller reads an address's mail. */
export const mailedCodeSchema = z.object({
  email: emailSchema,
  code: z.string('Enter the code from the email.').trim().min(1).max(32),
});
export type MailedCode = z.infer<typeof mailedCodeSchema>;

export const signInSchema = mailedCodeSchema.extend({
  joinCode: joinCodeTextSchema.optional(),
  deviceName: z.string().trim().max(80).optional(),
});
export type SignIn = z.infer<typeof signInSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

/**
 * The two codes of a 401. An ended session was signed out or revoked, so the phone wipes its copy.
 * An expired one keeps the copy and the outbox, and asks for sign-in.
 */
export type SessionLoss = 'session_ended' | 'session_expired';

export const sessionLostEvent: ServerEvent<{ code: SessionLoss }> = { name: 'session:lost' };
