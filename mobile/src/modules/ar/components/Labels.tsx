import type { Frame, Layout } from '@muster/domain/ar/layout';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { radius, themed } from '@/styles/theme';
import { SightingCard } from './SightingCard';

const DOT_SIZE = 12;

// A transform moves a view without laying it out again.
function movedTo(x: number, y: number): ViewStyle {
  return { transform: [{ translateX: x }, { translateY: y }] };
}

/** Stems are drawn first, so that none crosses a label. */
export function Labels({ layout, frame }: { layout: Layout; frame: Frame }): ReactElement {
  const styles = useStyles();
  const { labels, baseline } = layout;
  const { labelWidth: width, labelHeight: height } = frame;
  return (
    <>
      {labels.map(({ sighting, left, top }) => (
        <View
          key={sighting.id}
          style={[
            styles.stem,
            { height: Math.round(baseline - top) },
            movedTo(left + (width - DOT_SIZE) / 2, top),
          ]}
        >
          <View style={styles.line} />
          <View style={[styles.dot, sighting.isHazard && styles.hazardDot]} />
        </View>
      ))}
      {labels.map(({ sighting, left, top }) => (
        <View key={sighting.id} style={[styles.label, { width, height }, movedTo(left, top)]}>
          <SightingCard sighting={sighting} />
        </View>
      ))}
    </>
  );
}

const useStyles = themed((colors) => ({
  label: { position: 'absolute', top: 0, left: 0 },
  stem: { position: 'absolute', top: 0, left: 0, alignItems: 'center', pointerEvents: 'none' },
  line: { flex: 1, width: 2, opacity: 0.8, backgroundColor: colors.onColor },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.onColor,
    backgroundColor: colors.accent,
  },
  hazardDot: { backgroundColor: colors.alarm },
}));
