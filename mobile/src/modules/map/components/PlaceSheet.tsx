import { canDispatch, isStaff } from '@muster/domain/accounts/roles';
import type { LatLng } from '@muster/domain/geometry/schema';
import { formatCoordinates } from '@muster/domain/map/coordinates';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { ActionTile, ActionTiles } from '@/components/ui/ActionTiles';
import { CopyIcon, MapPinPlusIcon, SirenIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useWayTo } from '@/hooks/useMyFix';
import { joinParts } from '@/utils/joinParts';
import { RouteToPlaceTile } from '@/modules/route/components/RouteTile';
import { pointAt } from '../drawing/geoJson';
import { useSelect } from '../hooks/useSelection';

/** What can be done at a place that was long-pressed or typed as coordinates. */
export function PlaceSheet({ place }: { place: LatLng }): ReactElement {
  const me = useMe();
  const select = useSelect();
  const way = useWayTo(pointAt(place));
  const coordinates = formatCoordinates(place);

  function startHere(pathname: string): void {
    select(null);
    router.push({ pathname, params: { lat: place.lat, lng: place.lng } });
  }

  async function copy(): Promise<void> {
    await setStringAsync(coordinates);
    showToast(t('map.place.copied'));
  }

  return (
    <Group inset gap="md">
      <View>
        <Text variant="heading" role="heading">
          {t('map.place.title')}
        </Text>
        <Text variant="detail" color="muted" selectable>
          {joinParts(coordinates, way)}
        </Text>
      </View>
      <ActionTiles>
        <RouteToPlaceTile place={place} />
        <ActionTile
          icon={MapPinPlusIcon}
          label={t(isStaff(me) ? 'map.place.addObject' : 'reports.here')}
          onPress={() => startHere(isStaff(me) ? '/objects/new' : '/reports/new')}
        />
        {canDispatch(me) && (
          <ActionTile
            icon={SirenIcon}
            label={t('incidents.new')}
            onPress={() => startHere('/incidents/new')}
          />
        )}
        <ActionTile icon={CopyIcon} label={t('map.place.copy')} onPress={copy} />
      </ActionTiles>
    </Group>
  );
}
