import type { LatLng } from '@muster/domain/geometry/schema';
import { incidentRecords, type Incident } from '@muster/domain/incidents/incident';
import { formatCoordinates, parseCoordinates } from '@muster/domain/map/coordinates';
import { isFoundBy, MOST_RESULTS, searchObjects } from '@muster/domain/map/search';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { AboveKeyboard } from '@/components/layouts/AboveKeyboard';
import { Group } from '@/components/layouts/Group';
import { List } from '@/components/layouts/List';
import { Screen } from '@/components/layouts/Screen';
import { CrosshairIcon, MagnifyingGlassIcon, SirenIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useIsCopyLoaded } from '@/hooks/useIsCopyLoaded';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { ObjectRow } from '@/modules/objects/components/ObjectRow';
import { useOrigin } from '../hooks/useOrigin';
import { useSearchWarmUp } from '../hooks/useSearchWarmUp';
import { showOnMap } from '../showOnMap';

type Result = { id: string } & (
  | { kind: 'place'; place: LatLng }
  | { kind: 'incident'; incident: Incident }
  | { kind: 'object'; object: MapObject }
);

function useResults(text: string): Result[] {
  const objects = useRecords(objectRecords);
  const types = useRecords(objectTypeRecords);
  const incidents = useRecords(incidentRecords);
  const { origin } = useOrigin();
  useSearchWarmUp(objects);

  return useMemo(() => {
    const place = parseCoordinates(text);
    const results: Result[] = place ? [{ kind: 'place', id: text, place }] : [];
    for (const incident of incidents) {
      const { id, state, number, title } = incident;
      if (state !== 'closed' && isFoundBy(text, `${number ?? ''} ${title}`)) {
        results.push({ kind: 'incident', id, incident });
      }
    }
    for (const object of searchObjects(objects, { text, types, from: origin })) {
      results.push({ kind: 'object', id: object.id, object });
    }
    return results;
  }, [text, objects, types, incidents, origin]);
}

function ResultRow({ result }: { result: Result }): ReactElement {
  const services = useServices();
  const { id, kind } = result;
  switch (kind) {
    case 'place':
      return (
        <Row
          icon={CrosshairIcon}
          iconColor="action"
          title={t('map.search.goTo')}
          detail={formatCoordinates(result.place)}
          onPress={() => showOnMap(services, { place: result.place, selection: result })}
        />
      );
    case 'incident':
      return (
        <Row
          icon={SirenIcon}
          iconColor="text"
          title={result.incident.title}
          detail={result.incident.number ?? undefined}
          onPress={() => showOnMap(services, { place: result.incident, selection: { kind, id } })}
        />
      );
    case 'object':
      return (
        <ObjectRow
          object={result.object}
          onPress={() => showOnMap(services, { selection: { kind, id } })}
        />
      );
  }
}

/** Searches the phone's own copy, so it works offline. */
export function SearchScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const text = useDeferredValue(typed.trim());
  const results = useResults(text);
  const isLoaded = useIsCopyLoaded();
  const empty = text
    ? { title: t('map.search.noMatchTitle'), message: t('map.search.noMatch') }
    : { title: t('map.search.promptTitle'), message: t('map.search.prompt') };

  return (
    <Screen title={t('map.search.title')} body="fixed">
      <Group inset>
        <SearchField autoFocus label={t('map.search.label')} value={typed} onChange={setTyped} />
        {results.length >= MOST_RESULTS && (
          <Text variant="detail" color="muted">
            {t('map.search.tooMany', { count: results.length })}
          </Text>
        )}
      </Group>
      <AboveKeyboard>
        <List
          items={results}
          isLoading={!isLoaded && text !== ''}
          empty={{ icon: MagnifyingGlassIcon, ...empty }}
          renderItem={(result) => <ResultRow result={result} />}
        />
      </AboveKeyboard>
    </Screen>
  );
}
