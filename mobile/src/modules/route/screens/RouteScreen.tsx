import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '@/components/layouts/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { GpsSlashIcon, HourglassMediumIcon, MapPinIcon, WarningIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useStored } from '@/hooks/useStored';
import { describeFailure } from '@/services/failure';
import { myLocationStore } from '@/store/myLocation';
import { spacing } from '@/styles/theme';
import { EndsBar } from '../components/EndsBar';
import { NavigateButton } from '../components/NavigateButton';
import { RouteMap } from '../components/RouteMap';
import { RouteSummary } from '../components/RouteSummary';
import { useEnds, type Side } from '../hooks/useEnds';
import { usePlannedRoute, type PlannedRoute } from '../hooks/usePlannedRoute';

function PickPrompt({ side }: { side: Side }): ReactElement {
  const isLocationOff = useStored(
    myLocationStore,
    ({ access }) => !!access && access.permission !== 'granted',
  );
  return side === 'from' && isLocationOff ? (
    <Banner tone="pending" icon={GpsSlashIcon} message={t('route.locationOff')} />
  ) : (
    <Banner tone="info" icon={MapPinIcon} message={t(`route.pick.${side}`)} />
  );
}

function Outcome({ planned }: { planned: PlannedRoute }): ReactElement {
  if (planned.route) return <RouteSummary route={planned.route} />;
  if (!planned.error) {
    return <Banner tone="muted" icon={HourglassMediumIcon} message={t('route.finding')} />;
  }
  return (
    <>
      <Text variant="heading" role="alert" aria-live="polite">
        {t('route.unavailable')}
      </Text>
      <Text color="muted">{describeFailure(planned.error)}</Text>
      <Button variant="outline" label={t('common.tryAgain')} onPress={planned.planAgain} />
    </>
  );
}

export function RouteScreen(): ReactElement {
  const ends = useEnds();
  const planned = usePlannedRoute(ends);
  return (
    <Screen
      title={t('route.title')}
      body="fixed"
      top={<EndsBar ends={ends} />}
      footer={
        ends.to && (
          <NavigateButton to={ends.to} route={planned.isOutdated ? undefined : planned.route} />
        )
      }
    >
      <RouteMap ends={ends} line={planned.route?.line} />
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        {planned.isOutdated && (
          <Banner
            tone="danger"
            icon={WarningIcon}
            message={t('route.outdated')}
            action={{ label: t('route.planAgain'), onPress: planned.planAgain }}
          />
        )}
        {ends.picking ? <PickPrompt side={ends.picking} /> : <Outcome planned={planned} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '42%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
