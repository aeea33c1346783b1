import { bearingBetween, compassPointOf, nearestTo } from '@muster/domain/geometry/distance';
import type { Fix } from '@muster/domain/geometry/fix';
import type { Geometry } from '@muster/domain/geometry/schema';
import { isApproximate } from '@muster/domain/warnings/move';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArrowUpIcon, GpsSlashIcon } from '@/components/ui/icons';
import { Pill, PillRow } from '@/components/ui/Pill';
import { RecordTitle } from '@/components/ui/RecordTitle';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { MODEST_TEXT_SCALE, spacing, useColors, useIsCramped } from '@/styles/theme';
import { formatDistance } from '@/utils/formatDistance';
import { formatAge } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { adviceFor, type HazardWarning } from '../myWarnings';

function Way({ fix, geometry }: { fix: Fix; geometry: Geometry }): ReactElement {
  const colors = useColors();
  const units = useUnits();
  const isCramped = useIsCramped();
  const { spot, distanceM } = nearestTo(fix, geometry);
  if (distanceM < 1) return <Text variant="heading">{t('warnings.here')}</Text>;

  const bearing = bearingBetween(fix, spot);
  return (
    <View style={isCramped ? styles.wayInLine : styles.way}>
      <View style={styles.distance}>
        <View style={{ transform: [{ rotate: `${bearing}deg` }] }}>
          <ArrowUpIcon size={22} color={colors.text} />
        </View>
        <Text variant="display" maxFontSizeMultiplier={MODEST_TEXT_SCALE}>
          {formatDistance(distanceM, units)}
        </Text>
      </View>
      <Text variant="detail" color="muted">
        {t(`compass.${compassPointOf(bearing)}`)}
      </Text>
    </View>
  );
}

/**
 * What the hazard is, how far and which way it lies, and what to do. In large text the advice
 * comes before the hazard's origin, so that it shows without scrolling.
 */
export function WarningItem({
  hazard,
  warning,
  fix,
}: HazardWarning & { fix: Fix | null }): ReactElement {
  const departmentName = useDepartmentName();
  const now = useServerNow();
  const units = useUnits();
  const isCramped = useIsCramped();
  const advice = adviceFor(useServices(), hazard);
  const { title, ownerDeptId, updatedAt, hazardRadiusM, geometry } = hazard;
  const zone =
    hazardRadiusM > 0 && t('warnings.zone', { size: formatDistance(hazardRadiusM, units) });
  const origin = (
    <Text variant="detail" color="muted">
      {joinParts(departmentName(ownerDeptId), formatAge(updatedAt, now), zone)}
    </Text>
  );

  return (
    <View accessible style={styles.item}>
      <View style={styles.summary}>
        <View style={styles.what}>
          <RecordTitle title={title} numberOfLines={3} />
          {!isCramped && origin}
        </View>
        {fix && <Way fix={fix} geometry={geometry} />}
      </View>
      {(fix ? isApproximate(fix) : warning.isApproximate) && (
        <PillRow>
          <Pill tone="pending" icon={GpsSlashIcon} label={t('warnings.approximate')} />
        </PillRow>
      )}
      {!!advice && <Text variant={isCramped ? 'label' : 'body'}>{advice}</Text>}
      {isCramped && origin}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.md,
  },
  what: { flexGrow: 1, flexBasis: 150, paddingTop: 6 },
  way: { alignItems: 'flex-end' },
  wayInLine: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  distance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
