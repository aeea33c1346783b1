import { SourceError } from '../faults';
import type { PageSource, SourceRecord } from '../source';
import { withDefaults } from './address';
import { listOf, textOf, treeOf, type Tree } from './decode';
import { toFields } from './fields';
import { nextLinkIn } from './json';

const LATEST = 'Observations($orderby=phenomenonTime desc;$top=10)';

/** A service's root and its plain collections are asked for all that a reading needs. */
export function firstSensorThingsPage(endpoint: string): string {
  const url = new URL(endpoint);
  url.pathname = url.pathname.replace(/(\/v1\.\d)\/?$/, '$1/Datastreams');
  switch (url.pathname.split('/').at(-1)) {
    case 'Datastreams':
      return withDefaults(url.href, { $expand: `Thing/Locations,ObservedProperty,${LATEST}` });
    case 'Things':
      return withDefaults(url.href, {
        $expand: `Locations,Datastreams($expand=ObservedProperty,${LATEST})`,
      });
    case 'Observations':
      return withDefaults(url.href, { $expand: 'Datastream/ObservedProperty,FeatureOfInterest' });
    default:
      return url.href;
  }
}

function toRecord(stream: Tree, observation: Tree): SourceRecord {
  const [location] = listOf(treeOf(stream.Thing).Locations);
  const place =
    treeOf(location).location ??
    treeOf(observation.FeatureOfInterest).feature ??
    stream.observedArea;
  const fields = toFields({
    id: stream['@iot.id'],
    name: stream.name,
    metric: treeOf(stream.ObservedProperty).name,
    unit: treeOf(stream.unitOfMeasurement).symbol,
    result: observation.result,
    // An interval counts from its end.
    time: textOf(observation.phenomenonTime).split('/').at(-1),
  });
  return { fields, shape: treeOf(place).geometry ?? place };
}

function recordsOf(entity: Tree): SourceRecord[] {
  if ('result' in entity) return [toRecord(treeOf(entity.Datastream), entity)];
  const streams: Tree[] = entity.Datastreams
    ? listOf(entity.Datastreams).map((stream) => ({ ...treeOf(stream), Thing: entity }))
    : [entity];
  return streams.flatMap((stream) =>
    listOf(stream.Observations).map((observation) => toRecord(stream, treeOf(observation))),
  );
}

export function readSensorThings(json: unknown): PageSource {
  const { value } = treeOf(json);
  if (!Array.isArray(value)) throw new SourceError('wrong_format');
  return { records: value.map(treeOf).flatMap(recordsOf), next: nextLinkIn(json) };
}
