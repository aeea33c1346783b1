import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import {
  CloudWarningIcon,
  EyeSlashIcon,
  GpsSlashIcon,
  MapTrifoldIcon,
} from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { useSetStored, useStored } from '@/hooks/useStored';
import { unsentHazardIds } from '@/modules/objects/unsent';
import { onReconnect } from '@/services/subscriptions';
import { myLocationStore } from '@/store/myLocation';
import { useHazards } from '../hooks/useHazards';
import { isHiddenBy } from '../layerRule';
import { baseMapStore, layersStore } from '../stores';
import { LocationDrawer } from './LocationDrawer';

function LocationNotice(): ReactElement | null {
  const permission = useStored(myLocationStore, ({ access }) => access?.permission);
  const [isExplaining, setExplaining] = useState(false);
  const close = (): void => setExplaining(false);
  if (!permission || permission === 'granted') return null;

  return (
    <>
      <Banner
        shape="floating"
        tone="danger"
        icon={GpsSlashIcon}
        message={t('map.location.off')}
        action={{ label: t('map.location.turnOn'), onPress: () => setExplaining(true) }}
      />
      {isExplaining && <LocationDrawer onAsked={close} onClose={close} />}
    </>
  );
}

function BaseMapNotice(): ReactElement | null {
  const services = useServices();
  const hasFailed = useStored(baseMapStore, (state) => state.hasFailed);
  const setBaseMap = useSetStored(baseMapStore);

  useEffect(
    () => onReconnect(services, () => setBaseMap({ hasFailed: false })),
    [services, setBaseMap],
  );

  if (!hasFailed) return null;
  return (
    <Banner
      shape="floating"
      tone="muted"
      icon={MapTrifoldIcon}
      message={t('map.baseMapFailed')}
      action={{ label: t('common.tryAgain'), onPress: () => setBaseMap({ hasFailed: false }) }}
    />
  );
}

/** Layer choices outlive a shift, and a forgotten one must not hide a hazard unremarked. */
function HiddenHazardsNotice(): ReactElement | null {
  const hidden = useStored(layersStore, (choices) => choices.hidden);
  const setLayers = useSetStored(layersStore);
  const hazards = useHazards().filter((hazard) => isHiddenBy(hidden, hazard));
  if (hazards.length === 0) return null;

  const harmless = hidden.filter((layer) => !hazards.some((each) => isHiddenBy([layer], each)));
  return (
    <Banner
      shape="floating"
      tone="pending"
      icon={EyeSlashIcon}
      message={t('map.layers.hiddenHazards', { count: hazards.length })}
      action={{ label: t('map.layers.show'), onPress: () => setLayers({ hidden: harmless }) }}
    />
  );
}

function UnsentHazardsNotice(): ReactElement | null {
  const { length: count } = unsentHazardIds(useOutboxEntries());
  if (count === 0) return null;
  const message = t('map.unsentHazards', { count });
  return <Banner shape="floating" tone="danger" icon={CloudWarningIcon} message={message} />;
}

export function MapNotices(): ReactElement {
  return (
    <>
      <UnsentHazardsNotice />
      <LocationNotice />
      <BaseMapNotice />
      <HiddenHazardsNotice />
    </>
  );
}
