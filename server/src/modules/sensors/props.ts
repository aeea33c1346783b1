import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { Sensor, Threshold } from '@muster/domain/sensors/sensor';
import type { FieldMap, FieldRole } from '@muster/domain/sources/fieldMap';
import type { Measurement } from '../sources/item';

/** The props that the public gets when the field in each role is ticked. */
const PROPS_BY_ROLE: [FieldRole, (keyof Sensor)[]][] = [
  ['value', ['value', 'alertWhen']],
  ['unit', ['unit']],
  ['metric', ['metric']],
  ['time', ['readAt']],
];

export function thresholdFor(metric: string, threshold: Threshold | null): Threshold | null {
  return !threshold?.metric || threshold.metric === metric ? threshold : null;
}

export function withSensorProps(
  object: WholeObject,
  { metric, unit, readings }: Measurement,
  connectorThreshold: Threshold | null,
  fieldMap: FieldMap,
): WholeObject {
  const latest = readings.at(-1);
  const threshold = thresholdFor(metric, connectorThreshold);
  const props = {
    ...object.props,
    value: latest?.value ?? null,
    unit,
    metric,
    alertWhen: threshold?.alertWhen ?? 'above',
    ...(latest?.at && { readAt: latest.at }),
    ...(threshold && { threshold: threshold.value }),
  };
  const ticked = PROPS_BY_ROLE.flatMap(([role, keys]) =>
    fieldMap.publicFields?.includes(fieldMap[role] ?? '') ? keys : [],
  );
  return {
    ...object,
    props,
    publicProps: object.publicProps && [...object.publicProps, ...ticked],
  };
}
