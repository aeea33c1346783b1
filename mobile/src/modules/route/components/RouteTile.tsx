import type { LatLng } from '@muster/domain/geometry/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionTile } from '@/components/ui/ActionTiles';
import { PathIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';

function Tile({ params }: { params: Record<string, string | number> }): ReactElement {
  return (
    <ActionTile
      primary
      icon={PathIcon}
      label={t('route.title')}
      onPress={() => router.push({ pathname: '/route', params })}
    />
  );
}

export function RouteTile({ object }: { object: { id: string } }): ReactElement {
  return <Tile params={{ objectId: object.id }} />;
}

export function RouteToPlaceTile(props: { place: LatLng; title?: string }): ReactElement {
  const { place, title = '' } = props;
  return <Tile params={{ lat: place.lat, lng: place.lng, title }} />;
}
