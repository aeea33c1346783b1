import type { ReactElement } from 'react';
import { Chips } from '@/components/ui/Chips';
import type { Option } from '@/components/ui/option';
import { t } from '@/configs/translations';
import { useOrganization } from '@/hooks/useOrganization';
import { useSetStored, useStored } from '@/hooks/useStored';
import { baseMapStore, layersStore, type BaseMapChoice } from '../stores';

const MAPBOX_CHOICES = ['automatic', 'street', 'dark', 'satellite'] as const;

export function BaseMapChips(): ReactElement {
  const organization = useOrganization();
  const choice = useStored(layersStore, ({ baseMap }) => baseMap);
  const setLayers = useSetStored(layersStore);
  const setBaseMap = useSetStored(baseMapStore);

  const options: Option<BaseMapChoice>[] = MAPBOX_CHOICES.map((value) => ({
    value,
    label: t(`map.layers.baseMaps.${value}`),
  }));
  if (organization?.baseMap) {
    const label = t('map.layers.ownBaseMap', { name: organization.name });
    options.push({ value: 'organization', label });
  }
  const isOffered = options.some(({ value }) => value === choice);

  return (
    <Chips
      options={options}
      chosen={[isOffered ? choice : 'automatic']}
      onPress={(baseMap) => {
        setLayers({ baseMap });
        setBaseMap({ hasFailed: false });
      }}
    />
  );
}
