import { textUpTo } from '@muster/domain/input/fields';
import { chooseLanguage } from '@muster/domain/language';
import { z } from 'zod';
import { setLanguage, t } from '@/configs/translations';
import { describeProblem, translateSentence } from '@/configs/translations/sentences';
import { formatNumber } from '@/utils/formatNumber';
import { formatDay } from '@/utils/formatTime';

beforeEach(() => setLanguage('es'));
afterEach(() => setLanguage('en'));

const messageOf = (schema, input) => schema.safeParse(input).error.issues[0].message;

test.each([
  [['es-419'], 'es'],
  [['en-GB', 'es-ES'], 'en'],
  [['vi-VN', 'es-US'], 'es'],
  [['vi-VN'], 'en'],
])('a phone set to %j gets %s', (tags, language) => {
  expect(chooseLanguage(tags)).toBe(language);
});

test('a Spanish date puts the day first', () => {
  expect(formatDay(new Date(2020, 0, 15))).toBe('15 ene 2020');
});

test('a Spanish number is written as in the United States', () => {
  expect(formatNumber(12_500.5)).toBe('12,500.5');
});

test('a count of a million has its Spanish plural', () => {
  expect(t('connectors.recordCount', { count: 1_000_000 })).toBe('1,000,000 registros');
});

test('a translated sentence keeps its value', () => {
  const message = messageOf(textUpTo(3), 'four');

  expect(translateSentence(message)).toBe('Use como máximo 3 caracteres.');
});

test('a sentence that only a newer server knows is shown in English', () => {
  const problem = { code: 'conflict', message: 'That shift has ended.' };

  expect(describeProblem(problem)).toBe('That shift has ended.');
});

describe.each(['en', 'es'] as const)('in %s', (language) => {
  beforeEach(() => setLanguage(language));

  test('a rule with no sentence of its own gets a plain one', () => {
    expect(messageOf(z.number(), 'four')).toBe(t('common.notValid'));
  });

  test('zod’s own message from the server is replaced', () => {
    const fields = { flow: 'Invalid input: expected number, received string' };

    expect(describeProblem({ code: 'invalid', message: '', fields })).toBe(t('common.notAccepted'));
  });
});
