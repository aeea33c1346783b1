import { isStaff } from '@muster/domain/accounts/roles';
import type { LatLng } from '@muster/domain/geometry/schema';
import { STREET_ZOOM } from '@muster/domain/map/viewport';
import { router } from 'expo-router';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { ADD_BUTTON_SIZE, AddButton } from '@/components/ui/AddButton';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { spacing } from '@/styles/theme';
import type { MapHandle } from '../hooks/useCanvas';
import { useFloatingStyles } from './floatingStyles';
import { LocateButton } from './LocateButton';
import { MapNotices } from './MapNotices';
import { MapToolbar } from './MapToolbar';
import { NearbyButton } from './NearbyButton';
import { NoObjectsNote } from './NoObjectsNote';
import { UnsentChip } from './UnsentChip';
import { useServices } from '@/hooks/useServices';

interface Props {
  map: RefObject<MapHandle | null>;
  onMeasure: () => void;
}

/** The chips, notices and buttons of the home map while no sheet or tool is open. */
export function MapControls({ map, onMeasure }: Props): ReactElement {
  const floating = useFloatingStyles();
  const me = useMe();
  const hasMap = useServices().device.map.isAvailable;

  function goTo({ lat, lng }: LatLng): void {
    map.current?.moveTo({ lat, lng, zoom: Math.max(STREET_ZOOM, map.current.camera().zoom) });
  }

  return (
    <>
      <View style={styles.chips}>
        <UnsentChip />
      </View>
      <View style={[floating.column, styles.notices]}>
        <MapNotices />
      </View>
      <View style={styles.side}>
        {hasMap && <MapToolbar onMeasure={onMeasure} />}
        {hasMap && <LocateButton label={t('map.goToMe')} onLocate={goTo} />}
      </View>
      <NoObjectsNote />
      <View style={[floating.spread, styles.bottom]}>
        <NearbyButton />
        {isStaff(me) && (
          <AddButton label={t('map.addObject')} onPress={() => router.push('/objects/new')} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, pointerEvents: 'box-none' },
  notices: { gap: spacing.sm, pointerEvents: 'box-none' },
  side: {
    flex: 1,
    // On a short screen, what does not fit under the toolbar moves beside it.
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    alignContent: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
  bottom: { minHeight: ADD_BUTTON_SIZE, alignItems: 'center' },
});
