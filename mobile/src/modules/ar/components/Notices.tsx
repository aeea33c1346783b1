import { isUpright } from '@muster/domain/ar/pose';
import { AR_REACH_M, type Sighting } from '@muster/domain/ar/sightings';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import {
  CompassIcon,
  DeviceMobileIcon,
  GpsIcon,
  MapPinIcon,
  WarningIcon,
  type Icon,
} from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useStored } from '@/hooks/useStored';
import { useUnits } from '@/hooks/useUnits';
import { myLocationStore } from '@/store/myLocation';
import type { Tone } from '@/styles/theme';
import { formatDistance } from '@/utils/formatDistance';
import type { Compass } from '../hooks/useCompass';

const ROUGH_FIX_M = 50;
const MOST_NAMED = 3;

function notice(tone: Tone, icon: Icon, message: string): ReactElement {
  return <Banner shape="floating" tone={tone} icon={icon} message={message} />;
}

/** The most pressing reason why labels are missing, or should not be trusted. */
export function Advice({
  compass,
  isEmpty,
}: {
  compass: Compass;
  isEmpty: boolean;
}): ReactElement | null {
  const isFixRough = useStored(myLocationStore, ({ fix }) => !!fix && fix.accuracyM > ROUGH_FIX_M);
  const distance = formatDistance(AR_REACH_M, useUnits());

  if (!compass.pose) return notice('muted', CompassIcon, t('ar.findingNorth'));
  if (!isUpright(compass.pose)) return notice('info', DeviceMobileIcon, t('ar.holdUpright'));
  if (!compass.isReliable) return notice('pending', CompassIcon, t('ar.poorCompass'));
  if (isFixRough) return notice('pending', GpsIcon, t('ar.poorFix'));
  return isEmpty ? notice('muted', MapPinIcon, t('ar.nothingNear', { distance })) : null;
}

export function Underfoot({ sightings }: { sightings: Sighting[] }): ReactElement | null {
  if (sightings.length === 0) return null;
  const titles = sightings.slice(0, MOST_NAMED).map(({ object }) => object.title);
  const message = t('ar.youAreAt', { titles: titles.join(', ') });
  return sightings.some(({ isHazard }) => isHazard)
    ? notice('danger', WarningIcon, message)
    : notice('info', MapPinIcon, message);
}
