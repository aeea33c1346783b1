import { isStaff } from '@muster/domain/accounts/roles';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Drawer } from '@/components/layouts/Drawer';
import { Group } from '@/components/layouts/Group';
import { DroneIcon, GaugeIcon, TruckIcon, UsersIcon, WarningIcon } from '@/components/ui/icons';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { useSetStored, useStored } from '@/hooks/useStored';
import { formatNumber } from '@/utils/formatNumber';
import { joinParts } from '@/utils/joinParts';
import { toggled } from '@/utils/toggled';
import { useLayerLists, type ListedLayer } from '../hooks/useLayerLists';
import { layerGroups, layersStore, type LayerGroup } from '../stores';
import { BaseMapChips } from './BaseMapChips';
import { TypeIcon } from './TypeIcon';

const GROUP_ICONS = {
  hazards: WarningIcon,
  people: UsersIcon,
  vehicles: TruckIcon,
  drones: DroneIcon,
  sensors: GaugeIcon,
};
const RESIDENTS_GROUPS: LayerGroup[] = ['hazards', 'sensors'];

type SwitchProps = { layer: string } & Omit<ComponentProps<typeof SwitchRow>, 'value' | 'onChange'>;

function LayerSwitch({ layer, ...row }: SwitchProps): ReactElement {
  const isShown = useStored(layersStore, ({ hidden }) => !hidden.includes(layer));
  const setLayers = useSetStored(layersStore);
  const toggle = (): void => setLayers(({ hidden }) => ({ hidden: toggled(hidden, layer) }));
  return <SwitchRow flat {...row} value={isShown} onChange={toggle} />;
}

function LayerList({
  title,
  layers,
}: {
  title: string;
  layers: ListedLayer[];
}): ReactElement | null {
  const nameOf = useDepartmentName();
  if (layers.length === 0) return null;
  return (
    <View>
      <SectionTitle title={title} />
      {layers.map(({ id, name, count, type }) => (
        <LayerSwitch
          key={id}
          layer={id}
          title={name}
          detail={joinParts(
            nameOf(type?.departmentId),
            (count > 0 || !!type) && t('map.objects', { count, total: formatNumber(count) }),
          )}
          leading={type && <TypeIcon type={type} />}
        />
      ))}
    </View>
  );
}

export function LayersDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const groups = isStaff(useMe()) ? layerGroups : RESIDENTS_GROUPS;
  const lists = useLayerLists();
  const hidesSome = useStored(layersStore, ({ hidden }) => hidden.length > 0);
  const setLayers = useSetStored(layersStore);
  const showAll = { label: t('map.layers.showAll'), onPress: () => setLayers({ hidden: [] }) };

  return (
    <Drawer title={t('map.layers.title')} onClose={onClose}>
      <Group gap="xl">
        <Group>
          <SectionTitle title={t('map.layers.baseMap')} />
          <BaseMapChips />
        </Group>
        <View>
          <SectionTitle title={t('map.layers.live')} action={hidesSome ? showAll : undefined} />
          {groups.map((group) => (
            <LayerSwitch
              key={group}
              layer={group}
              title={t(`map.layers.groups.${group}`)}
              detail={group === 'hazards' ? t('map.layers.stillWarned') : undefined}
              icon={GROUP_ICONS[group]}
              iconColor={group === 'hazards' ? 'danger' : 'muted'}
            />
          ))}
        </View>
        <LayerList title={t('map.layers.departments')} layers={lists.departments} />
        <LayerList title={t('map.layers.types')} layers={lists.types} />
        <LayerList title={t('map.layers.feeds')} layers={lists.feeds} />
      </Group>
    </Drawer>
  );
}
