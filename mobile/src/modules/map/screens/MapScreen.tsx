import type { LatLng } from '@muster/domain/geometry/schema';
import type { Camera, Viewport } from '@muster/domain/map/viewport';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ADD_BUTTON_SIZE } from '@/components/ui/AddButton';
import { useScreenBackButton } from '@/hooks/useBackButton';
import { useServices } from '@/hooks/useServices';
import { EmergencyButton } from '@/modules/emergency/components/EmergencyButton';
import { cameraStore } from '@/store/camera';
import { spacing, TOUCH_SIZE } from '@/styles/theme';
import { HomeLayers } from '../components/HomeLayers';
import { MapCanvas, type MapHandle } from '../components/MapCanvas';
import { MapControls } from '../components/MapControls';
import { MapOverlay } from '../components/MapOverlay';
import { MapSheet } from '../components/MapSheet';
import { MeasureCard } from '../components/MeasureCard';
import { SelectionDetail } from '../components/SelectionDetail';
import { SidePanel } from '../components/SidePanel';
import { SketchSource } from '../components/SketchSource';
import { pointAt } from '../drawing/geoJson';
import { useDestination } from '../hooks/useDestination';
import { isFarOut } from '../hooks/useFirstCamera';
import { useHomeLayout } from '../hooks/useHomeLayout';
import { useMeasuring } from '../hooks/useMeasuring';
import { useOpenSelection } from '../hooks/useOpenSelection';
import { useSelect } from '../hooks/useSelection';
import { viewportStore } from '../stores';
import { keepViewFilled } from '../viewFiller';

const BESIDE_EMERGENCY_BUTTON = TOUCH_SIZE + spacing.sm;
const ABOVE_BUTTONS = ADD_BUTTON_SIZE + spacing.lg;
const ABOVE_MEASURE_CARD = 240;

export function MapScreen(): ReactElement {
  const services = useServices();
  const map = useRef<MapHandle>(null);
  const { isWide, covered } = useHomeLayout();
  const selection = useOpenSelection();
  const select = useSelect();
  const measuring = useMeasuring();
  // An alert can open a sheet in the middle of a measurement, which then waits behind it.
  const isMeasuring = measuring.isOn && !selection;
  const [contentHeight, setContentHeight] = useState(Infinity);

  useDestination(map);
  useEffect(() => keepViewFilled(services), [services]);
  useScreenBackButton(measuring.stop, isMeasuring);
  useScreenBackButton(() => select(null), !!selection);

  function remember(camera: Camera, viewport: Viewport): void {
    services.stores.get(viewportStore).setState({ viewport });
    if (!isFarOut(camera)) services.stores.get(cameraStore).setState({ camera });
  }

  function dropPin(place: LatLng): void {
    void selectionAsync();
    select({ kind: 'place', place });
    keepInSight(place);
  }

  function keepInSight(place: LatLng): void {
    map.current?.show(pointAt(place), { covered, maxZoom: map.current.camera().zoom });
  }

  const hiddenBySheet = selection ? covered : {};
  const aboveSheet =
    hiddenBySheet.bottom && Math.min(hiddenBySheet.bottom, contentHeight + spacing.xl);
  const creditsAt = {
    left: (hiddenBySheet.left ?? spacing.lg) + BESIDE_EMERGENCY_BUTTON,
    bottom: aboveSheet ?? (isMeasuring ? ABOVE_MEASURE_CARD : ABOVE_BUTTONS),
  };
  const hasRoomForControls = !isMeasuring && (isWide || !selection);

  return (
    <View style={styles.screen}>
      <View style={styles.map}>
        <MapCanvas
          ref={map}
          capturesTaps={isMeasuring}
          draggable={isMeasuring ? measuring.sketching.corners : undefined}
          creditsAt={creditsAt}
          onPress={isMeasuring ? measuring.sketching.tap : () => select(null)}
          onLongPress={isMeasuring ? undefined : dropPin}
          onMarkerOpened={keepInSight}
          onRest={remember}
        >
          <HomeLayers />
          {measuring.isOn && <SketchSource sketching={measuring.sketching} />}
        </MapCanvas>
        <MapOverlay left={hiddenBySheet.left}>
          {hasRoomForControls ? (
            <MapControls map={map} onMeasure={measuring.start} />
          ) : (
            <View style={[styles.emergency, { marginBottom: aboveSheet }]}>
              <EmergencyButton />
            </View>
          )}
          {isMeasuring && <MeasureCard sketching={measuring.sketching} onClose={measuring.stop} />}
        </MapOverlay>
      </View>
      {isWide && <SidePanel selection={selection} />}
      {!isWide && selection && (
        <MapSheet onContentHeight={setContentHeight}>
          <SelectionDetail selection={selection} />
        </MapSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row-reverse', overflow: 'hidden' },
  map: { flex: 1 },
  emergency: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
