import { layOut } from '@muster/domain/ar/layout';
import { isUpright } from '@muster/domain/ar/pose';
import { compassPointOf } from '@muster/domain/geometry/distance';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles/theme';
import { useCompass } from '../hooks/useCompass';
import { useFrame } from '../hooks/useFrame';
import { useRows } from '../hooks/useRows';
import type { Surroundings } from '../hooks/useSurroundings';
import { EdgeArrows } from './EdgeArrows';
import { FacingBar } from './FacingBar';
import { Labels } from './Labels';
import { Advice, Underfoot } from './Notices';

/** All that is drawn over the camera's picture. */
export function Overlay({ surroundings }: { surroundings: Surroundings }): ReactElement {
  const { around, underfoot } = surroundings;
  const compass = useCompass();
  const { frame, onLayout } = useFrame();
  const rows = useRows(around, frame);
  const { pose } = compass;
  const layout = pose && isUpright(pose) ? layOut(around, rows, frame, pose) : null;

  return (
    <View style={styles.overlay} onLayout={onLayout}>
      {layout && <Labels layout={layout} frame={frame} />}
      <View style={styles.foot}>
        <Advice compass={compass} isEmpty={around.length + underfoot.length === 0} />
        <Underfoot sightings={underfoot} />
        {pose && layout && (
          <>
            <EdgeArrows left={layout.hazardsLeft} right={layout.hazardsRight} />
            <FacingBar direction={compassPointOf(pose.bearing)} crowdedOut={layout.crowdedOut} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  foot: { gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
});
