import { z } from 'zod';
import { nameSchema, notesSchema, textUpTo } from '../input/fields';
import { limits } from '../limits';

const propKeySchema = z.string().min(1).max(limits.propKeyLength);

/** The part of JSON Schema that describes text, a number, yes/no, a choice or a date. */
export const fieldSchema = z.object({
  type: z.enum(['string', 'number', 'integer', 'boolean']),
  title: nameSchema.optional(),
  format: z.literal('date').optional(),
  enum: z.array(nameSchema).min(1).max(limits.choiceCount).optional(),
  minimum: z.number().optional(),
  maximum: z.number().optional(),
  unit: textUpTo(20).optional(),
});
export type Field = z.infer<typeof fieldSchema>;

export const typeFieldsSchema = z
  .object({
    type: z.literal('object').default('object'),
    properties: z.record(propKeySchema, fieldSchema).default({}),
    required: z.array(propKeySchema).default([]),
    /** Fields that were removed. They still name the values that older objects hold. */
    retired: z.record(propKeySchema, fieldSchema).optional(),
  })
  .refine(
    ({ properties }) => Object.keys(properties).length <= limits.typeFieldCount,
    `A type has at most ${limits.typeFieldCount} fields.`,
  )
  .refine(
    ({ properties, required }) => required.every((key) => Object.hasOwn(properties, key)),
    'Every required field must be one of the properties.',
  );
export type TypeFields = z.infer<typeof typeFieldsSchema>;

export const noFields: TypeFields = { type: 'object', properties: {}, required: [] };

const propValueSchema = z.union(
  [notesSchema, z.number(), z.boolean(), z.null()],
  'Use text, a number, true, false or null.',
);
export type PropValue = z.infer<typeof propValueSchema>;

export const propsSchema = z
  .record(propKeySchema, propValueSchema)
  .refine(
    (props) => Object.keys(props).length <= limits.propCount,
    `An object has at most ${limits.propCount} fields.`,
  );
export type Props = z.infer<typeof propsSchema>;

function numberSchemaFor({ type, minimum, maximum }: Field): z.ZodNumber {
  let schema = z.number('Enter a number.');
  if (type === 'integer') schema = schema.int('Enter a whole number.');
  if (minimum !== undefined) schema = schema.min(minimum, `Enter ${minimum} or more.`);
  if (maximum !== undefined) schema = schema.max(maximum, `Enter ${maximum} or less.`);
  return schema;
}

function valueSchemaFor(field: Field): z.ZodType {
  if (field.type === 'boolean') return z.boolean('Choose yes or no.');
  if (field.type !== 'string') return numberSchemaFor(field);
  if (field.enum) return z.enum(field.enum, `Choose one of: ${field.enum.join(', ')}.`);
  return field.format === 'date' ? z.iso.date('Enter a date.') : notesSchema;
}

/**
 * What is wrong with each of the type's fields, by key. An edit passes only the keys it changes, so
 * an object stays editable after its type's fields have changed.
 */
export function propProblems(
  fields: TypeFields,
  props: Props,
  keys: string[] = Object.keys(fields.properties),
): Record<string, string> {
  const problems: Record<string, string> = {};
  for (const [key, field] of Object.entries(fields.properties)) {
    if (!keys.includes(key)) continue;
    const value = props[key] ?? '';
    if (value === '') {
      if (fields.required.includes(key)) problems[key] = 'This field is required.';
      continue;
    }
    const issue = valueSchemaFor(field).safeParse(value).error?.issues[0];
    if (issue) problems[key] = issue.message;
  }
  return problems;
}
