import type { Sighting } from '@muster/domain/ar/sightings';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CaretLeftIcon, CaretRightIcon, WarningIcon } from '@/components/ui/icons';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useRecord } from '@/hooks/useRecords';
import { useUnits } from '@/hooks/useUnits';
import { TypeIcon } from '@/modules/map/components/TypeIcon';
import { FLOATING_SHADOW, radius, spacing, themed, TOUCH_SIZE, useColors } from '@/styles/theme';
import { formatDistance } from '@/utils/formatDistance';
import { joinParts } from '@/utils/joinParts';

export type Side = 'left' | 'right';

interface Props {
  sighting: Sighting;
  /** Makes the card an arrow to a hazard that is out of view. */
  side?: Side;
  note?: string;
}

/** Memoised, as the view around it moves with every reading of the compass. */
export const SightingCard = memo(function SightingCard(props: Props): ReactElement {
  const { sighting, side, note } = props;
  const { id, object, isHazard, distanceM } = sighting;
  const styles = useStyles();
  const type = useRecord(objectTypeRecords, object.typeId);
  const detail = joinParts(formatDistance(distanceM, useUnits()), note);
  const glyph = { size: 22, weight: 'fill', color: useColors().onColor } as const;
  const kind = side ?? (isHazard ? 'hazard' : 'object');

  return (
    <Tappable
      aria-label={t(`ar.spoken.${kind}`, { title: object.title, detail })}
      onPress={() => router.push(`/objects/${id}`)}
      style={[styles.card, isHazard && styles.hazard, side && styles[side]]}
    >
      {kind === 'object' && <TypeIcon type={type} size={glyph.size} />}
      {kind === 'hazard' && <WarningIcon {...glyph} />}
      {kind === 'left' && <CaretLeftIcon {...glyph} />}
      <View style={styles.words}>
        <Text variant="label" color={isHazard ? 'onColor' : 'text'} numberOfLines={1}>
          {object.title}
        </Text>
        <Text variant="caption" color={isHazard ? 'onColor' : 'muted'} numberOfLines={1}>
          {detail}
        </Text>
      </View>
      {kind === 'right' && <CaretRightIcon {...glyph} />}
    </Tappable>
  );
});

const TIP = TOUCH_SIZE / 2;

const useStyles = themed((colors) => ({
  card: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  hazard: { backgroundColor: colors.alarm },
  left: { borderTopLeftRadius: TIP, borderBottomLeftRadius: TIP, paddingRight: spacing.md },
  right: { borderTopRightRadius: TIP, borderBottomRightRadius: TIP, paddingLeft: spacing.md },
  words: { flexShrink: 1 },
}));
