import type { VideoSource } from '@muster/domain/connectors/videoSource';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { MapPinIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { showOnMap } from '@/modules/map/showOnMap';
import type { ColorName } from '@/styles/theme';

export function ShowOnMapButton({
  source,
  color,
}: {
  source: VideoSource;
  color: ColorName;
}): ReactElement {
  const services = useServices();
  const { id, name, lat, lng } = source;
  const kind = source.kind === 'drone' ? 'position' : 'object';
  return (
    <IconButton
      icon={MapPinIcon}
      color={color}
      label={t('video.showOnMap', { name })}
      onPress={() => showOnMap(services, { place: { lat, lng }, selection: { kind, id } })}
    />
  );
}
