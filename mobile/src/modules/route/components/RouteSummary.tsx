import type { Route } from '@muster/domain/routing/route';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { FactRow } from '@/components/ui/FactRow';
import { ShieldCheckIcon, WarningIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useUnits } from '@/hooks/useUnits';
import { MODEST_TEXT_SCALE } from '@/styles/theme';
import { formatDistance } from '@/utils/formatDistance';
import { joinParts } from '@/utils/joinParts';

function formatDrivingTime(seconds: number): string {
  const count = Math.max(1, Math.round(seconds / 60));
  if (count < 60) return t('time.minutes', { count });
  return t('route.hoursAndMinutes', { hours: Math.floor(count / 60), minutes: count % 60 });
}

function titlesOf(hazards: Route['crossed']): { titles: string } {
  return { titles: hazards.map(({ title }) => title).join(', ') };
}

export function RouteSummary({ route }: { route: Route }): ReactElement {
  const { durationS, distanceM, crossed, avoided, streets } = route;
  const units = useUnits();
  return (
    <>
      <Text variant="title" aria-live="polite" maxFontSizeMultiplier={MODEST_TEXT_SCALE}>
        {joinParts(formatDrivingTime(durationS), formatDistance(distanceM, units))}
      </Text>
      {crossed.length > 0 && (
        <Banner tone="danger" icon={WarningIcon} message={t('route.crosses', titlesOf(crossed))} />
      )}
      {avoided.length > 0 && (
        <Banner
          tone="action"
          icon={ShieldCheckIcon}
          message={t('route.avoids', titlesOf(avoided))}
        />
      )}
      <View>
        {streets.map((street, index) => (
          <FactRow
            key={index}
            label={street.name || t('route.unnamedRoad')}
            value={formatDistance(street.distanceM, units)}
          />
        ))}
      </View>
    </>
  );
}
