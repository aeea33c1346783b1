import { z } from 'zod';

/** The body of every error answer. `fields` maps a dotted path to what is wrong with it. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;
