import { categorySchema } from '@muster/domain/objectTypes/objectType';
import { useMemo, useState, type ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { Screen } from '@/components/layouts/Screen';
import {
  passesFilter,
  SortAndFilter,
  type FilterGroup,
  type Filters,
} from '@/components/layouts/SortAndFilter';
import { UnderlinedTabs } from '@/components/layouts/UnderlinedTabs';
import { Banner } from '@/components/ui/Banner';
import { GpsSlashIcon, MapPinIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useIsCopying } from '@/hooks/useFreshness';
import { useIsCopyLoaded } from '@/hooks/useIsCopyLoaded';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { ObjectRow } from '@/modules/objects/components/ObjectRow';
import { formatWayTo } from '@/utils/formatDistance';
import { formatNumber } from '@/utils/formatNumber';
import { nearbySorts, useNearby, type NearbyItem, type NearbySort } from '../hooks/useNearby';
import { useOrigin } from '../hooks/useOrigin';
import { useTypesById } from '../hooks/useTypesById';
import { showOnMap } from '../showOnMap';

type FilterKey = 'category' | 'department' | 'type';

const REACHES = [1, 5, 25];
const LARGE_UNITS = {
  metric: { name: 'km', metres: 1000 },
  imperial: { name: 'mi', metres: 1609.344 },
};
const SORTS = Object.keys(nearbySorts) as NearbySort[];

function useFilterGroups(nearby: NearbyItem[]): FilterGroup<FilterKey>[] {
  const types = useTypesById();
  const nameOf = useDepartmentName();

  function group<Value extends string>(
    key: FilterKey,
    values: Value[],
    labelOf: (value: Value) => string,
  ): FilterGroup<FilterKey> {
    const options = [...new Set(values)].map((value) => ({ value, label: labelOf(value) }));
    return { key, label: t(`map.nearby.${key}`), options };
  }

  const departmentIds = nearby.map(({ object }) => object.ownerDeptId);
  const typeIds = nearby.map(({ object }) => object.typeId);
  return [
    group('category', categorySchema.options, (category) => t(`categories.${category}`)),
    group('department', departmentIds, nameOf),
    group('type', typeIds, (id) => types.get(id)?.name ?? ''),
  ];
}

/** The map as a list, by distance and direction. It is also how a screen reader uses the map. */
export function NearbyScreen(): ReactElement {
  const services = useServices();
  const units = useUnits();
  const unit = LARGE_UNITS[units];
  const { origin, isMe } = useOrigin();
  const isCopying = useIsCopying();
  const isLoaded = useIsCopyLoaded();
  const [reach, setReach] = useState(1);
  const [sort, setSort] = useState<NearbySort>('hazardsFirst');
  const [filters, setFilters] = useState<Filters<FilterKey>>({});
  const nearby = useNearby(origin, reach * unit.metres);
  const groups = useFilterGroups(nearby);

  const items = useMemo(
    () =>
      nearby
        .filter(({ category }) => passesFilter(filters.category, category))
        .filter(({ object }) => passesFilter(filters.department, object.ownerDeptId))
        .filter(({ object }) => passesFilter(filters.type, object.typeId))
        .sort(nearbySorts[sort]),
    [nearby, filters, sort],
  );

  function renderItem({ id, object }: NearbyItem): ReactElement {
    const wayFromMiddle = !isMe && (
      <Text variant="detail" color="muted">
        {formatWayTo(origin, object.geometry, units)}
      </Text>
    );
    const open = (): void => showOnMap(services, { selection: { kind: 'object', id } });
    return <ObjectRow object={object} trailing={wayFromMiddle} onPress={open} />;
  }

  return (
    <Screen title={t('map.nearby.title')} body="fixed">
      {!isMe && (
        <Banner
          shape="strip"
          tone="info"
          icon={GpsSlashIcon}
          message={t('map.nearby.fromCentre')}
        />
      )}
      <UnderlinedTabs
        options={REACHES.map((value) => ({ value, label: `${value} ${unit.name}` }))}
        value={reach}
        onChange={setReach}
      />
      <SortAndFilter
        summary={t('map.objects', { count: items.length, total: formatNumber(items.length) })}
        sorts={SORTS.map((value) => ({ value, label: t(`map.nearby.sorts.${value}`) }))}
        sort={sort}
        onSort={setSort}
        groups={groups}
        filters={filters}
        onFilter={setFilters}
      />
      <List
        items={items}
        isLoading={!isLoaded || isCopying}
        renderItem={renderItem}
        empty={{
          icon: MapPinIcon,
          title: t('map.nearby.emptyTitle', { distance: `${reach} ${unit.name}` }),
          message: t(nearby.length > 0 ? 'map.nearby.emptyFiltered' : 'map.nearby.lookFarther'),
        }}
      />
    </Screen>
  );
}
