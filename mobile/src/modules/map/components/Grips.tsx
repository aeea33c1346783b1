import type { LatLng } from '@muster/domain/geometry/schema';
import {
  offsetBetween,
  placeAtOffset,
  type Camera,
  type Offset,
  type Size,
} from '@muster/domain/map/viewport';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export const GRIP_RADIUS = 22;

/** More would leave no room to move the map. Zooming in brings them back. */
const MOST_GRIPS = 40;

export interface Draggable {
  /** They stay where they are until one is dropped. */
  places: LatLng[];
  onDrag: (index: number, place: LatLng) => void;
  onDrop: (index: number, place: LatLng) => void;
}

/** Each listener is told how far from the grip's middle. */
interface GripProps {
  testId: string;
  middle: Offset;
  onDrag: (offset: Offset) => void;
  onDrop: (offset: Offset) => void;
  onTap: (offset: Offset) => void;
}

function Grip({ testId, middle, onDrag, onDrop, onTap }: GripProps): ReactElement {
  const drag = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .onUpdate(({ translationX: x, translationY: y }) => onDrag({ x, y }))
    .onEnd(({ translationX: x, translationY: y }) => onDrop({ x, y }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => onTap({ x: x - GRIP_RADIUS, y: y - GRIP_RADIUS }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View style={[styles.grip, { left: middle.x - GRIP_RADIUS, top: middle.y - GRIP_RADIUS }]} />
    </GestureDetector>
  );
}

interface Props extends Draggable {
  camera: Camera;
  size: Size;
  onTap: (place: LatLng) => void;
}

/** Invisible views that lie over the map, so that a touch on one never reaches the map's own gestures. */
export function Grips({ places, camera, size, onDrag, onDrop, onTap }: Props): ReactElement[] {
  const { width, height } = size;
  const inView = places.flatMap((place, index) => {
    const { x, y } = offsetBetween(camera, place, camera.zoom);
    if (Math.abs(x) > width / 2 || Math.abs(y) > height / 2) return [];
    return { place, index, middle: { x: width / 2 + x, y: height / 2 + y } };
  });
  if (inView.length > MOST_GRIPS) return [];

  return inView.map(({ place, index, middle }) => {
    const placeAt = (offset: Offset): LatLng => placeAtOffset(place, offset, camera.zoom);
    return (
      <Grip
        key={index}
        testId={`grip-${index}`}
        middle={middle}
        onDrag={(offset) => onDrag(index, placeAt(offset))}
        onDrop={(offset) => onDrop(index, placeAt(offset))}
        onTap={(offset) => onTap(placeAt(offset))}
      />
    );
  });
}

const styles = StyleSheet.create({
  grip: { position: 'absolute', width: 2 * GRIP_RADIUS, height: 2 * GRIP_RADIUS },
});
