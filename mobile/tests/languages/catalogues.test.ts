import { en } from '@/configs/translations/en';
import { es } from '@/configs/translations/es';
import sentences from '@/configs/translations/es/sentences.json';
import { findSourceSentences } from './sourceSentences';

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const without = (items, others) => items.filter((item) => !others.includes(item));
const placeholdersIn = (text) => (text.match(/{{.+?}}/g) ?? []).sort().join();

const english = Object.fromEntries(flatten(en));
const spanish = Object.fromEntries(flatten(es));
// Spanish has a third plural form, for whole millions.
const neededKeys = Object.keys(english).flatMap((key) =>
  key.endsWith('_other') ? [key, key.replace(/_other$/, '_many')] : key,
);
const sourceSentences = findSourceSentences();

test('every English key has its Spanish, in each plural form', () => {
  expect(without(neededKeys, Object.keys(spanish))).toEqual([]);
});

test('Spanish has no key that English lacks', () => {
  expect(without(Object.keys(spanish), neededKeys)).toEqual([]);
});

test('a Spanish text has the placeholders of its English', () => {
  const differing = Object.keys(spanish).filter((key) => {
    const original = english[key.replace(/_many$/, '_other')] ?? '';
    return placeholdersIn(spanish[key]) !== placeholdersIn(original);
  });

  expect(differing).toEqual([]);
});

test('every sentence that a rule or a refusal can show has its Spanish', () => {
  expect(without(sourceSentences, Object.keys(sentences))).toEqual([]);
});

test('every translated sentence is still in the source', () => {
  expect(without(Object.keys(sentences), sourceSentences)).toEqual([]);
});
