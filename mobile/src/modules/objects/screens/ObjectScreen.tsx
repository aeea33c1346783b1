import type { MapObject } from '@muster/domain/objects/mapObject';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layouts/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { ArrowsOutIcon, MapTrifoldIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useLeave } from '@/hooks/useLeave';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import { DrawnObjects } from '@/modules/map/components/DrawnObjects';
import { MapPicture } from '@/modules/map/components/MapPicture';
import { extentOf } from '@/modules/map/drawing/objects';
import { showOnMap } from '@/modules/map/showOnMap';
import { spacing } from '@/styles/theme';
import { MissingObject } from '../components/MissingObject';
import { ObjectBody } from '../components/ObjectBody';
import { ObjectMenu } from '../components/ObjectMenu';
import { OriginFacts } from '../components/OriginFacts';
import { useObject } from '../hooks/useObject';

function ObjectDetail({ object }: { object: MapObject }): ReactElement {
  const services = useServices();
  const now = useServerNow();
  const leave = useLeave();
  const drawn = useMemo(() => [object], [object]);
  const { id, geometry } = object;
  const toMap = {
    label: t('objects.showOnMap'),
    onPress: () => showOnMap(services, { geometry, selection: { kind: 'object', id } }),
  };

  return (
    <Screen
      title={t('objects.details')}
      actions={
        <ObjectMenu
          object={object}
          firstItem={{ ...toMap, icon: MapTrifoldIcon }}
          onDeleted={leave}
        />
      }
    >
      <View>
        <MapPicture fit={extentOf(object, now)}>
          <DrawnObjects id="detail" objects={drawn} />
        </MapPicture>
        <View style={styles.mapButton}>
          <IconButton floating icon={ArrowsOutIcon} {...toMap} />
        </View>
      </View>
      <ObjectBody object={object} moreFacts={<OriginFacts object={object} />} />
    </Screen>
  );
}

export function ObjectScreen(): ReactElement {
  const { object, isLoading } = useObject(useLocalSearchParams<{ id: string }>().id);
  if (object) return <ObjectDetail object={object} />;
  return (
    <Screen title={t('objects.details')}>
      <MissingObject isLoading={isLoading} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
