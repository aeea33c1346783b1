import { formatCoordinates, parseCoordinates } from '@muster/domain/map/coordinates';
import { MOST_RESULTS, searchObjects } from '@muster/domain/map/search';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { List } from '@/components/layouts/List';
import { Screen } from '@/components/layouts/Screen';
import { CrosshairIcon, MagnifyingGlassIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { ObjectRow } from '@/modules/objects/components/ObjectRow';
import { useOrigin } from '../hooks/useOrigin';
import { showOnMap } from '../showOnMap';

/** Searches the phone's own copy, so it works offline. */
export function SearchScreen(): ReactElement {
  const services = useServices();
  const objects = useRecords(objectRecords);
  const types = useRecords(objectTypeRecords);
  const { origin } = useOrigin();
  const [typed, setTyped] = useState('');
  const text = useDeferredValue(typed.trim());

  const place = parseCoordinates(text);
  const found = useMemo(
    () => searchObjects(objects, { text, types, from: origin }),
    [objects, text, types, origin],
  );
  const empty = text
    ? { title: t('map.search.noMatchTitle'), message: t('map.search.noMatch') }
    : { title: t('map.search.promptTitle'), message: t('map.search.prompt') };

  return (
    <Screen title={t('map.search.title')} body="fixed">
      <Group inset>
        <SearchField autoFocus label={t('map.search.label')} value={typed} onChange={setTyped} />
        {found.length === MOST_RESULTS && (
          <Text variant="detail" color="muted">
            {t('map.search.tooMany', { count: MOST_RESULTS })}
          </Text>
        )}
      </Group>
      {place && (
        <Row
          icon={CrosshairIcon}
          iconColor="action"
          title={t('map.search.goTo')}
          detail={formatCoordinates(place)}
          onPress={() => showOnMap(services, { place, selection: { kind: 'place', place } })}
        />
      )}
      {(found.length > 0 || !place) && (
        <List
          items={found}
          empty={{ icon: MagnifyingGlassIcon, ...empty }}
          renderItem={(object) => (
            <ObjectRow
              object={object}
              onPress={() => showOnMap(services, { selection: { kind: 'object', id: object.id } })}
            />
          )}
        />
      )}
    </Screen>
  );
}
