import type { Geometry } from '@muster/domain/geometry/schema';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/styles/theme';
import { MapCanvas, type MapHandle } from './MapCanvas';

interface Props {
  fit: Geometry;
  height?: number;
  children: ReactNode;
}

/** A small, still map inside a page, which keeps a shape in view. */
export function MapPicture({ fit, height = 180, children }: Props): ReactElement {
  const map = useRef<MapHandle>(null);
  const shown = useRef(fit);
  useEffect(() => {
    if (fit !== shown.current) map.current?.show(fit);
    shown.current = fit;
  }, [fit]);

  return (
    <View style={[styles.frame, { height }]}>
      <MapCanvas ref={map} fit={fit} interactive={false}>
        {children}
      </MapCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.sheet },
});
