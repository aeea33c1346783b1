import { toLatLng } from '@muster/domain/geometry/distance';
import {
  geometryOf,
  sketchKinds,
  type Sketch,
  type SketchKind,
} from '@muster/domain/geometry/sketch';
import { zoneAround } from '@muster/domain/map/zone';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import {
  ArrowUUpLeftIcon,
  LineSegmentsIcon,
  MapPinIcon,
  PolygonIcon,
  TrashIcon,
} from '@/components/ui/icons';
import { ModestText, Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { spacing, useIsCramped } from '@/styles/theme';
import { pointAt } from '../drawing/geoJson';
import { PIN_LOOK, type MarkerLook } from '../drawing/marker';
import { zoneLayers } from '../drawing/objects';
import { useSketching } from '../hooks/useSketching';
import { sketchHint } from '../sketchHint';
import { LocateButton } from './LocateButton';
import { MapCanvas, type MapHandle } from './MapCanvas';
import { MapMarkers } from './MapMarkers';
import { MapSource } from './MapSource';
import { MyPosition } from './MyPosition';
import { SketchSource } from './SketchSource';

interface Props {
  value: Sketch;
  onChange: (sketch: Sketch) => void;
  kinds?: readonly SketchKind[];
  /** How a point is drawn. */
  marker?: MarkerLook;
  /** Draws a danger zone around the shape. */
  zoneRadiusM?: number;
}

const KIND_ICONS = { point: MapPinIcon, line: LineSegmentsIcon, polygon: PolygonIcon };

/** A map on which to place a point, or draw a line or an area. It fills its parent. */
export function ShapeEditor(props: Props): ReactElement {
  const {
    value,
    onChange,
    kinds = sketchKinds,
    marker: { icon, color } = PIN_LOOK,
    zoneRadiusM,
  } = props;

  const isCramped = useIsCramped();
  const map = useRef<MapHandle>(null);
  const sketching = useSketching(value, onChange);

  const zone = useMemo(() => {
    const geometry = geometryOf(value);
    return geometry && zoneRadiusM ? zoneAround(geometry, zoneRadiusM) : null;
  }, [value, zoneRadiusM]);

  const pins = useMemo(
    () =>
      sketching.sketch.corners.slice(0, 1).map((corner) => ({
        ...toLatLng(corner),
        id: 'pin',
        title: '',
        icon,
        color,
        isSelected: true,
      })),
    [sketching.sketch, icon, color],
  );
  const corners = { type: 'MultiPoint' as const, coordinates: value.corners };

  return (
    <View style={styles.fill}>
      <View style={styles.header}>
        <ModestText>
          {kinds.length > 1 && (
            <Chips
              options={kinds.map((kind) => ({
                value: kind,
                label: t(`map.sketch.kinds.${kind}`),
                icon: isCramped ? undefined : KIND_ICONS[kind],
              }))}
              chosen={[value.kind]}
              onPress={sketching.setKind}
            />
          )}
          <Text variant="detail" color="muted" aria-live="polite">
            {sketchHint(sketching)}
          </Text>
        </ModestText>
      </View>
      <View style={styles.fill}>
        <MapCanvas
          ref={map}
          fit={zone ?? (value.corners.length > 0 ? corners : null)}
          capturesTaps
          draggable={sketching.corners}
          onPress={sketching.tap}
        >
          {zone && <MapSource id="sketch-zone" level="zones" data={zone} layers={zoneLayers} />}
          <MyPosition />
          {value.kind === 'point' ? (
            <MapMarkers id="sketch-pin" level="tools" markers={pins} />
          ) : (
            <SketchSource sketching={sketching} />
          )}
        </MapCanvas>
        <View style={styles.buttons}>
          {sketching.heldIndex !== null && (
            <IconButton
              floating
              icon={TrashIcon}
              color="danger"
              label={t('map.sketch.removeCorner')}
              onPress={sketching.removeHeld}
            />
          )}
          {sketching.canUndo && (
            <IconButton
              floating
              icon={ArrowUUpLeftIcon}
              label={t('common.undo')}
              onPress={sketching.undo}
            />
          )}
          <LocateButton
            label={t('map.sketch.useMyPosition')}
            onLocate={(place) => {
              sketching.put(place);
              map.current?.show(pointAt(place));
            }}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  buttons: { position: 'absolute', right: spacing.lg, bottom: spacing.lg, gap: spacing.md },
});
