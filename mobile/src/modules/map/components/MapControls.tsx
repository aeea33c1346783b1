import { isStaff } from '@muster/domain/accounts/roles';
import type { LatLng } from '@muster/domain/geometry/schema';
import { STREET_ZOOM } from '@muster/domain/map/viewport';
import { router } from 'expo-router';
import { useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { ADD_BUTTON_SIZE, AddButton } from '@/components/ui/AddButton';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import { PublicAlertNotice } from '@/modules/publicAlerts/components/PublicAlertNotice';
import { spacing } from '@/styles/theme';
import { EmergencyButton } from '@/modules/emergency/components/EmergencyButton';
import { ReadinessChip } from '@/modules/warnings/components/ReadinessChip';
import type { MapHandle } from '../hooks/useCanvas';
import { useFloatingStyles } from './floatingStyles';
import { LocateButton } from './LocateButton';
import { MapNotices } from './MapNotices';
import { MapToolbar } from './MapToolbar';
import { NearbyButton } from './NearbyButton';
import { NoObjectsNote } from './NoObjectsNote';
import { UnsentChip } from './UnsentChip';

interface Props {
  map: RefObject<MapHandle | null>;
  onMeasure: () => void;
}

/** The chips, notices and buttons of the home map while no sheet or tool is open. */
export function MapControls({ map, onMeasure }: Props): ReactElement {
  const floating = useFloatingStyles();
  const me = useMe();
  const hasMap = useServices().device.map.isAvailable;
  const [room, setRoom] = useState(Infinity);

  function goTo({ lat, lng }: LatLng): void {
    map.current?.moveTo({ lat, lng, zoom: Math.max(STREET_ZOOM, map.current.camera().zoom) });
  }

  return (
    <>
      <View style={styles.top} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
        <View style={[floating.column, styles.notices]}>
          <View style={styles.chips}>
            <ReadinessChip />
            <UnsentChip />
          </View>
          <PublicAlertNotice />
          <MapNotices />
        </View>
        {hasMap && <MapToolbar room={room} onMeasure={onMeasure} />}
      </View>
      <View style={floating.spread}>
        <EmergencyButton />
        <View style={styles.locate}>
          {hasMap && <LocateButton label={t('map.goToMe')} onLocate={goTo} />}
        </View>
      </View>
      <NoObjectsNote />
      <View style={[floating.spread, styles.bottom]}>
        <NearbyButton />
        {isStaff(me) ? (
          <AddButton label={t('map.addObject')} onPress={() => router.push('/objects/new')} />
        ) : (
          <AddButton label={t('reports.new')} onPress={() => router.push('/reports/new')} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, pointerEvents: 'box-none' },
  notices: { flexGrow: 1, flexBasis: 200, gap: spacing.sm, pointerEvents: 'box-none' },
  top: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingTop: 2,
    pointerEvents: 'box-none',
  },
  locate: { marginLeft: 'auto', marginRight: spacing.sm, marginBottom: spacing.xs },
  bottom: { minHeight: ADD_BUTTON_SIZE, alignItems: 'center' },
});
