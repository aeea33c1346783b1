import { z } from 'zod';

function required(hint?: string): { error: (issue: { input?: unknown }) => string | undefined } {
  return { error: ({ input }) => (input === undefined ? 'is not set' : hint) };
}

const commaList = z
  .string()
  .default('')
  .transform((text) => text.split(',').flatMap((item) => item.trim() || []));

const settingsSchema = z.object({
  DATABASE_URL: z.string(required()).regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...required('must start with smtp:// or smtps://') }),
  MAIL_FROM: z.string(required()).includes('@', 'must be an email address'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, ...required('must be the address phones use') }),
  SECRET_KEY: z.string(required()).min(32, 'must have 32 characters or more'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  /** True or false, or the proxies' addresses. */
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  CONNECTOR_ALLOWED_HOSTS: commaList,
  PUSH_GATEWAY_URL: z.url('must be an address').optional(),
  /** The iOS app's bundle identifier. */
  PUSH_IOS_TOPIC: z.string().default('app.muster.field'),
  TURN_URLS: commaList,
  TURN_SECRET: z.string().optional(),
  MEDIA_RELAY_URL: z.url('must be an address').optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

function read<Result>(schema: z.ZodType<Result>, environment: NodeJS.Dict<string>): Result {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`);
  throw new Error(problems.join('\n'));
}

export function readSettings(environment: NodeJS.Dict<string>): Settings {
  const settings = read(settingsSchema, environment);
  if (settings.TURN_URLS.length > 0 && !settings.TURN_SECRET) {
    throw new Error('TURN_SECRET is not set, and TURN_URLS needs it.');
  }
  return settings;
}

export function readDatabaseUrl(environment: NodeJS.Dict<string>): string {
  return read(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
