import type { MapObject } from '@muster/domain/objects/mapObject';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { List } from '@/components/layouts/List';
import { Screen } from '@/components/layouts/Screen';
import type { EmptyProps } from '@/components/ui/Placeholders';
import { useFetchedList } from '@/hooks/useFetchedList';
import { useServices } from '@/hooks/useServices';
import { useObject } from '../hooks/useObject';
import { MissingObject } from './MissingObject';
import { ObjectHeading } from './ObjectHeading';

interface Props<Item> {
  title: string;
  /** The end of the list's address. */
  list: 'history' | 'field-notes';
  empty: EmptyProps;
  renderItem: (item: Item, object: MapObject) => ReactElement;
}

/** One of the route's object's long lists, paged from the server and refreshed when it changes. */
export function ObjectListScreen<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { title, list, empty, renderItem } = props;
  const { id } = useLocalSearchParams<{ id: string }>();
  const { queries } = useServices();
  const { object, isLoading } = useObject(id);
  const path = `/objects/${encodeURIComponent(id)}/${list}`;
  const fetched = useFetchedList<Item>(path);

  useEffect(() => void queries.invalidateQueries({ queryKey: [path] }), [queries, path, object]);

  return (
    <Screen title={title} body="fixed">
      {object ? (
        <List
          {...fetched}
          header={
            <Group inset>
              <ObjectHeading object={object} />
            </Group>
          }
          empty={empty}
          renderItem={(item) => renderItem(item, object)}
        />
      ) : (
        <MissingObject isLoading={isLoading} />
      )}
    </Screen>
  );
}
