import fc from 'fast-check';
import { z } from 'zod';

// No text here is an address, so the server is never sent to fetch from anywhere but the test's feed.
const TEXTS = [
  '',
  ' ',
  '0',
  '-1',
  '1e999',
  'null',
  '__proto__',
  'constructor',
  'NaN,NaN',
  '1,1,0,0',
];
const ODD_TEXTS = [
  '\0',
  '\ud83d',
  '%',
  '\\',
  '\'";--',
  '{a,b}',
  'a\r\nb',
  '🚒'.repeat(39),
  'x'.repeat(5000),
];
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, -1e308];
const INSTANTS = [
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00+23:59',
  '1970-01-01T00:00:00.123456789Z',
  '2030-01-01T00:00:00-23:59',
  '2099-02-30T00:00:00Z',
  '2999-01-01T00:00:00Z',
  '9999-12-31T23:59:59-12:00',
];

const text = fc.constantFrom(...TEXTS, ...ODD_TEXTS);
const plain = fc.oneof(text, fc.constantFrom(...NUMBERS, null, true, undefined));
const junk = fc.oneof(plain, fc.array(plain, { maxLength: 2 }), dictionaryOf(plain));

function dictionaryOf(value) {
  return fc.dictionary(text, value, { maxKeys: 2, noNullPrototype: true });
}

/** Values in a JSON Schema's shape, at and past its edges. These get further in than junk does. */
function edgesOf(schema, known) {
  const inner = (each) => edgesOf(each, known);
  const choices = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (choices) return fc.oneof(...choices.map(inner));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map(inner));
  if (schema.items) {
    const minLength = schema.minItems ?? 0;
    return fc.array(inner(schema.items), { minLength, maxLength: minLength + 2 });
  }
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([name, each]) => [name, inner(each)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  return edgesOfSimple(schema, known);
}

function edgesOfSimple({ type, format, minimum = 0, maximum = 0, maxLength = 1 }, known) {
  if (format === 'uuid') return fc.oneof(fc.uuid(), fc.constantFrom(...known.ids));
  if (format === 'uri') return text.map((path) => `${known.feedUrl}/calls/${path}`);
  if (format === 'date-time') return fc.constantFrom(...INSTANTS);
  if (type === 'string') return fc.oneof(text, fc.constant('é'.repeat(maxLength)));
  if (type === 'number' || type === 'integer') {
    return fc.oneof(fc.constantFrom(minimum, maximum), fc.constantFrom(...NUMBERS));
  }
  if (type === 'object') return dictionaryOf(junk);
  return type === 'boolean' ? fc.boolean() : junk;
}

/** Cut short, or with a few bytes overwritten. */
export function damaged(file: Uint8Array) {
  const place = fc.nat(file.length - 1);
  const overwritten = fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 4 });
  return fc.oneof(
    place.map((last) => Buffer.from(file.subarray(0, last + 1))),
    overwritten.map((changes) => Object.assign(Buffer.from(file), Object.fromEntries(changes))),
  );
}

async function damagedOnTheWire(body) {
  const encoded = body instanceof FormData ? new Response(body) : Response.json(body ?? {});
  const type = encoded.headers.get('content-type');
  const bytes = new Uint8Array(await encoded.arrayBuffer());
  return damaged(bytes).map((content) => new Blob([content], { type }));
}

function withOneFieldChanged(example, schemas, known) {
  return Object.entries(schemas).flatMap(([part, schema]) => {
    if (!schema) return [];
    const described = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
    const shapes = described.oneOf ?? described.anyOf ?? [described];
    return shapes.flatMap(({ properties = {} }) =>
      Object.entries(properties).map(([name, field]) =>
        fc
          .oneof({ arbitrary: edgesOf(field, known), weight: 3 }, junk)
          .map((value) => ({ ...example, [part]: { ...example[part], [name]: value } })),
      ),
    );
  });
}

/** The ways to spoil a valid call: one for each field of its schemas, and some for its whole body. */
export async function waysToSpoil(call: string, { params, query, body }, schemas, known) {
  const example = { params, query, body };
  const withBody = (bodies) => bodies.map((spoilt) => ({ ...example, body: spoilt }));
  const ways = withOneFieldChanged(example, schemas, known);

  if (call.startsWith('GET')) {
    return [...ways, dictionaryOf(text).map((spoilt) => ({ params, query: spoilt }))];
  }
  if (call.startsWith('EMIT')) return [...ways, withBody(fc.oneof(junk, fc.uint8Array()))];
  return [...ways, withBody(junk), withBody(await damagedOnTheWire(body))];
}

/** `FUZZ_SEED=2 FUZZ_DEPTH=20 npm run test:server` searches elsewhere, and 20 times as long. */
export function runs(count: number) {
  const seed = Number(process.env.FUZZ_SEED ?? 1);
  const numRuns = count * Number(process.env.FUZZ_DEPTH ?? 1);
  return { seed, numRuns, unbiased: true, endOnFailure: true };
}
