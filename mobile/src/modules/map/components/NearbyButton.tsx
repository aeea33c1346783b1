import { findNearby } from '@muster/domain/map/nearby';
import { isLiveHazard, rangeOf } from '@muster/domain/warnings/hazard';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListBulletsIcon, WarningIcon } from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { ModestText, Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { spacing, TOUCH_SIZE, useColors } from '@/styles/theme';
import { useExpiryClock } from '../hooks/useExpiryClock';
import { useHazards } from '../hooks/useHazards';
import { useSteadyPosition } from '../hooks/useOrigin';
import { useFloatingStyles } from './floatingStyles';

function useHazardsInRange(): number {
  const { alertRadiusM } = useMe();
  const position = useSteadyPosition();
  const hazards = useHazards();
  const now = useExpiryClock(hazards);
  return useMemo(() => {
    if (!position) return 0;
    const active = hazards.filter((hazard) => isLiveHazard(hazard, now));
    return findNearby(active, position, (each) => rangeOf(each, alertRadiusM)).length;
  }, [hazards, position, alertRadiusM, now]);
}

export function NearbyButton(): ReactElement {
  const floating = useFloatingStyles();
  const colors = useColors();
  const count = useHazardsInRange();
  return (
    <Tappable onPress={() => router.push('/nearby')} style={[floating.capsule, styles.button]}>
      <ListBulletsIcon size={22} color={colors.text} />
      <ModestText>
        <Text variant="label">{t('map.nearby.title')}</Text>
        {count > 0 && (
          <Pill tone="danger" icon={WarningIcon} label={t('map.nearby.hazards', { count })} />
        )}
      </ModestText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
    paddingVertical: spacing.sm,
    borderRadius: TOUCH_SIZE / 2,
  },
});
