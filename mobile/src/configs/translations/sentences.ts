import type { Problem } from '@muster/domain/input/problem';
import { currentLanguage, t } from '.';
import { locales } from './locales';

const VALUE = '{{value}}';

/** What `sentence` has where `pattern` has its placeholder, if the rest of them is the same. */
function valueIn(sentence: string, pattern: string): string | undefined {
  const [before = '', after] = pattern.split(VALUE);
  if (after === undefined || !sentence.startsWith(before) || !sentence.endsWith(after)) return;
  return sentence.slice(before.length, sentence.length - after.length);
}

/** Translates an English sentence from a schema or the server. Other text comes back as it is. */
export function translateSentence(sentence: string): string {
  const { sentences } = locales[currentLanguage()];
  const exact = sentences[sentence];
  if (exact) return exact;

  for (const [pattern, translation] of Object.entries(sentences)) {
    const value = valueIn(sentence, pattern);
    if (value) return translation.split(VALUE).join(value);
  }
  return sentence;
}

export function describeProblem({ fields, message }: Problem): string {
  const messages = fields ? Object.values(fields) : [message];
  // Zod's and Fastify's own messages are for those who call the API, and have no full stop.
  const sentences = messages.filter((each) => each.endsWith('.'));
  return sentences.map(translateSentence).join(' ') || t('common.notAccepted');
}
