import { z } from 'zod';

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;

export type Translated<Text> = Record<Language, Text>;

/** The first of a phone's languages, given as tags like `es-MX`, that Muster speaks. */
export function chooseLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap((tag) => languageSchema.safeParse(tag.split('-')[0]).data ?? []);
  return spoken[0] ?? 'en';
}
