import { nameSchema } from '@muster/domain/input/fields';
import { fieldSchema, type Field } from '@muster/domain/objectTypes/fields';
import { z } from 'zod';

export const fieldKindSchema = z.enum(['text', 'number', 'integer', 'boolean', 'choice', 'date']);
type FieldKind = z.infer<typeof fieldKindSchema>;

export function isNumeric(kind: FieldKind): kind is 'number' | 'integer' {
  return kind === 'number' || kind === 'integer';
}

function choicesIn(lines: string): string[] {
  const choices = lines.split('\n').map((line) => line.trim());
  return [...new Set(choices)].filter(Boolean);
}

/** A field as the admin fills it in, rather than as JSON Schema. */
export const fieldDraftSchema = z
  .object({
    title: nameSchema,
    kind: fieldKindSchema,
    unit: fieldSchema.shape.unit.unwrap(),
    minimum: z.number('Enter a number.').nullable(),
    maximum: z.number('Enter a number.').nullable(),
    choices: z.string(),
    isRequired: z.boolean(),
  })
  .refine(
    ({ kind, choices }) =>
      kind !== 'choice' || fieldSchema.shape.enum.safeParse(choicesIn(choices)).success,
    { path: ['choices'], error: 'Enter 1 to 100 choices, of at most 80 characters each.' },
  )
  .refine(
    ({ kind, minimum, maximum }) =>
      !isNumeric(kind) || (minimum ?? -Infinity) <= (maximum ?? Infinity),
    { path: ['maximum'], error: 'This is below the minimum.' },
  );
export type FieldDraft = z.infer<typeof fieldDraftSchema>;

function kindOf(field: Field): FieldKind {
  if (field.type !== 'string') return field.type;
  if (field.enum) return 'choice';
  return field.format ?? 'text';
}

export function toDraft(field: Field, isRequired: boolean): FieldDraft {
  const { title = '', unit = '', minimum = null, maximum = null, enum: choices = [] } = field;
  return {
    title,
    kind: kindOf(field),
    unit,
    minimum,
    maximum,
    choices: choices.join('\n'),
    isRequired,
  };
}

export function toField({ title, kind, unit, minimum, maximum, choices }: FieldDraft): Field {
  switch (kind) {
    case 'text':
      return { type: 'string', title };
    case 'date':
      return { type: 'string', title, format: 'date' };
    case 'choice':
      return { type: 'string', title, enum: choicesIn(choices) };
    case 'boolean':
      return { type: kind, title };
    case 'number':
    case 'integer':
      return {
        type: kind,
        title,
        minimum: minimum ?? undefined,
        maximum: maximum ?? undefined,
        unit: unit || undefined,
      };
  }
}
