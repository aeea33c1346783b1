import { crossesItself } from '@muster/domain/geometry/crossing';
import { geometryOf, type Sketch } from '@muster/domain/geometry/sketch';
import { editableSchema } from '@muster/domain/objects/mapObject';
import { sharingProblem } from '@muster/domain/objects/visibility';
import { propProblems } from '@muster/domain/objectTypes/fields';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import { isPast } from 'date-fns/isPast';
import { t } from '@/configs/translations';
import type { Draft } from './draft';

/** By field, as the server would name it: `title`, or `props.flow`. */
export type Problems = Record<string, string | undefined>;

const typedSchema = editableSchema.pick({ title: true, notes: true, hazardRadiusM: true });

export function sketchProblem(sketch: Sketch): string | undefined {
  if (!geometryOf(sketch)) return t(`objects.form.unfinished.${sketch.kind}`);
  const isTangled = sketch.kind === 'polygon' && crossesItself(sketch.corners);
  return isTangled ? t('objects.form.crossing') : undefined;
}

export function placeProblem({ sketch, original }: Draft): string | undefined {
  if (sketch) return sketchProblem(sketch);
  return original ? undefined : t('objects.form.unfinished.point');
}

export function detailProblems(draft: Draft, type: ObjectType): Problems {
  const { original, props, isHazard, hazardExpiresAt } = draft;
  const problems: Problems = { sharedWith: sharingProblem(draft) };
  for (const { path, message } of typedSchema.safeParse(draft).error?.issues ?? []) {
    problems[path.join('.')] ??= message;
  }

  // An edit answers only for what it changes, since the type's fields may have changed since.
  const keys = Object.keys(type.fields.properties).filter(
    (key) => !original || props[key] !== original.props[key],
  );
  for (const [key, problem] of Object.entries(propProblems(type.fields, props, keys))) {
    problems[`props.${key}`] = problem;
  }

  if (isHazard && hazardExpiresAt && isPast(hazardExpiresAt)) {
    problems.hazardExpiresAt = t('objects.form.expiryPast');
  }
  return problems;
}
