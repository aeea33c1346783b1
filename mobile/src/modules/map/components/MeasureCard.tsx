import { crossesItself } from '@muster/domain/geometry/crossing';
import { areaM2, lengthM } from '@muster/domain/geometry/measure';
import { geometryOf, type Sketch } from '@muster/domain/geometry/sketch';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UnderlinedTabs } from '@/components/layouts/UnderlinedTabs';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ArrowsLeftRightIcon, ArrowUUpLeftIcon, TrashIcon, XIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useSetStored } from '@/hooks/useStored';
import { useUnits } from '@/hooks/useUnits';
import { preferencesStore, type Units } from '@/store/preferences';
import { FLOATING_SHADOW, MODEST_TEXT_SCALE, radius, spacing, themed } from '@/styles/theme';
import { formatArea, formatDistance } from '@/utils/formatDistance';
import type { Sketching } from '../hooks/useSketching';
import { sketchHint } from '../sketchHint';
import { useFloatingStyles } from './floatingStyles';

function readingOf(sketch: Sketch, units: Units): { figure: string; note?: string } {
  const shape = geometryOf(sketch);
  const length = formatDistance(shape ? lengthM(shape) : 0, units);
  if (sketch.kind === 'line') return { figure: length };
  if (!shape) return { figure: formatArea(0, units) };
  if (crossesItself(sketch.corners)) return { figure: '—', note: t('map.measure.crossed') };
  return { figure: formatArea(areaM2(shape), units), note: t('map.measure.perimeter', { length }) };
}

interface Props {
  sketching: Sketching;
  onClose: () => void;
}

export function MeasureCard({ sketching, onClose }: Props): ReactElement {
  const { sketch, heldIndex } = sketching;
  const styles = useStyles();
  const floating = useFloatingStyles();
  const units = useUnits();
  const setPreferences = useSetStored(preferencesStore);
  const otherUnits = units === 'metric' ? 'imperial' : 'metric';
  const { figure, note } = readingOf(sketch, units);
  const holdsCorner = heldIndex !== null;

  return (
    <View style={[floating.column, styles.card]}>
      <View style={styles.row}>
        <View style={styles.grow}>
          <UnderlinedTabs
            options={[
              { value: 'line', label: t('map.measure.distance') },
              { value: 'polygon', label: t('map.measure.area') },
            ]}
            value={sketch.kind}
            onChange={sketching.setKind}
          />
        </View>
        <IconButton icon={XIcon} color="muted" label={t('map.measure.close')} onPress={onClose} />
      </View>
      <View aria-live="polite" style={styles.reading}>
        <Text variant="display" maxFontSizeMultiplier={MODEST_TEXT_SCALE}>
          {figure}
        </Text>
        <Text variant="detail" color="muted" maxFontSizeMultiplier={MODEST_TEXT_SCALE}>
          {note && !holdsCorner ? note : sketchHint(sketching)}
        </Text>
      </View>
      <View style={styles.row}>
        <View style={styles.units}>
          <Button
            variant="plain"
            icon={ArrowsLeftRightIcon}
            label={t(`map.measure.${otherUnits}`)}
            onPress={() => setPreferences({ units: otherUnits })}
          />
        </View>
        <IconButton
          icon={ArrowUUpLeftIcon}
          label={t('common.undo')}
          disabled={!sketching.canUndo}
          onPress={sketching.undo}
        />
        <IconButton
          icon={TrashIcon}
          label={t(holdsCorner ? 'map.sketch.removeCorner' : 'map.measure.clear')}
          disabled={sketch.corners.length === 0}
          onPress={holdsCorner ? sketching.removeHeld : sketching.clear}
        />
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    marginTop: 'auto',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  grow: { flex: 1 },
  reading: { paddingTop: spacing.md, paddingRight: spacing.md },
  units: { flex: 1, alignItems: 'flex-start', marginLeft: -spacing.sm },
}));
