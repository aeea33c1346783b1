import type { Translated } from '@muster/domain/language';
import type { Locale as DateLocale } from 'date-fns';
import { enUS as englishDates } from 'date-fns/locale/en-US';
import { es as spanishDates } from 'date-fns/locale/es';
import spanishSentences from './es/sentences.json';

interface Locale {
  /** With a region, which decides how numbers are written. */
  tag: string;
  dates: DateLocale;
  dayAndMonth: string;
  /** What the schemas and the server say, keyed by the English. */
  sentences: Record<string, string>;
}

export const locales: Translated<Locale> = {
  en: { tag: 'en-US', dates: englishDates, dayAndMonth: 'MMM d', sentences: {} },
  es: { tag: 'es-US', dates: spanishDates, dayAndMonth: 'd MMM', sentences: spanishSentences },
};
