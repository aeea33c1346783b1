import type { MapObject } from '@muster/domain/objects/mapObject';
import { t } from '@/configs/translations';
import type { Units } from '@/store/preferences';
import { formatDistance } from '@/utils/formatDistance';
import { formatMoment } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';

export type HazardSettings = Pick<MapObject, 'isHazard' | 'hazardRadiusM' | 'hazardExpiresAt'>;

/** "Danger zone 300 m · until cleared" */
export function formatHazard(
  { hazardRadiusM, hazardExpiresAt }: HazardSettings,
  units: Units,
): string {
  return joinParts(
    hazardRadiusM > 0
      ? t('objects.dangerZone', { radius: formatDistance(hazardRadiusM, units) })
      : t('objects.zoneAsDrawn'),
    hazardExpiresAt
      ? t('objects.until', { moment: formatMoment(hazardExpiresAt) })
      : t('objects.untilCleared'),
  );
}
