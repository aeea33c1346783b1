import type { Sighting } from '@muster/domain/ar/sightings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/configs/translations';
import { spacing } from '@/styles/theme';
import { SightingCard, type Side } from './SightingCard';

function Arrow({ side, hazards }: { side: Side; hazards: Sighting[] }): ReactElement {
  const [nearest, ...others] = hazards;
  const note = others.length > 0 ? t('ar.moreHazards', { count: others.length }) : undefined;
  return (
    <View style={styles[side]}>
      {nearest && <SightingCard sighting={nearest} side={side} note={note} />}
    </View>
  );
}

/** Each edge names the nearest hazard beyond it, and counts the others. */
export function EdgeArrows({ left, right }: Record<Side, Sighting[]>): ReactElement {
  return (
    <View style={styles.edges}>
      <Arrow side="left" hazards={left} />
      <Arrow side="right" hazards={right} />
    </View>
  );
}

const styles = StyleSheet.create({
  edges: { flexDirection: 'row', gap: spacing.sm },
  left: { flex: 1, alignItems: 'flex-start' },
  right: { flex: 1, alignItems: 'flex-end' },
});
