import {
  canEndEmergency,
  emergencyRecords,
  type Emergency,
} from '@muster/domain/emergencies/emergency';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { Screen } from '@/components/layouts/Screen';
import { ActionTile, ActionTiles } from '@/components/ui/ActionTiles';
import { Button } from '@/components/ui/Button';
import { CheckCircleIcon, CloudSlashIcon, MapTrifoldIcon, SirenIcon } from '@/components/ui/icons';
import { Empty, Loading } from '@/components/ui/Placeholders';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { MapCanvas } from '@/modules/map/components/MapCanvas';
import { MyPosition } from '@/modules/map/components/MyPosition';
import { pointAt } from '@/modules/map/drawing/geoJson';
import { showOnMap } from '@/modules/map/showOnMap';
import { FixFacts } from '@/modules/positions/components/FixFacts';
import { RouteToPlaceTile } from '@/modules/route/components/RouteTile';
import { connectionStore } from '@/store/connection';
import { spacing } from '@/styles/theme';
import { EmergenciesLayer } from '../components/EmergenciesLayer';
import { EmergencySummary } from '../components/EmergencySummary';
import { useOthersEmergencies } from '../hooks/useEmergencies';
import { whoHasSeen } from '../wording';

/** A notification can outrun the record, so only a phone that is online may say that it is over. */
function NoEmergency(): ReactElement {
  const status = useStored(connectionStore, (state) => state.status);
  if (status === 'connecting') return <Loading />;
  const [icon, key] =
    status === 'online' ? [CheckCircleIcon, 'over' as const] : [CloudSlashIcon, 'unknown' as const];
  return <Empty icon={icon} title={t(`emergency.${key}`)} message={t(`emergency.${key}Detail`)} />;
}

function EndButton({ emergency: { id, displayName } }: { emergency: Emergency }): ReactElement {
  const confirm = useConfirm();
  const ending = useOnlineAction((api) => api.delete(`/emergencies/${id}`));

  async function end(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('emergency.endTitle', { name: displayName }),
      message: t('emergency.endMessage'),
      action: t('emergency.end'),
      cancel: t('emergency.keep'),
    });
    if (isConfirmed) ending.mutate();
  }

  return (
    <Button
      grow
      variant="outline"
      label={t('emergency.end')}
      busy={ending.isPending}
      onPress={end}
    />
  );
}

function Details({ emergency }: { emergency: Emergency }): ReactElement {
  const services = useServices();
  const { id, fix, displayName } = emergency;
  return (
    <>
      {fix && (
        <View style={styles.map}>
          <MapCanvas key={id} fit={pointAt(fix)}>
            <MyPosition />
            <EmergenciesLayer />
          </MapCanvas>
        </View>
      )}
      <Group inset gap="md">
        <EmergencySummary emergency={emergency} />
        {fix ? (
          <>
            <ActionTiles>
              <RouteToPlaceTile place={fix} title={displayName} />
              <ActionTile
                icon={MapTrifoldIcon}
                label={t('emergency.showOnMap')}
                onPress={() => showOnMap(services, { place: fix })}
              />
            </ActionTiles>
            <FixFacts fix={fix} />
          </>
        ) : (
          <Text>{t('emergency.useRadio')}</Text>
        )}
        <Text variant="label" color="muted">
          {whoHasSeen(emergency)}
        </Text>
      </Group>
    </>
  );
}

export function EmergencyScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const emergency = useRecord(emergencyRecords, id);
  const others = useOthersEmergencies().filter((other) => other.id !== id);

  return (
    <Screen
      title={t('emergency.title')}
      body="rows"
      footer={emergency && canEndEmergency(me, emergency) && <EndButton emergency={emergency} />}
    >
      {emergency ? <Details emergency={emergency} /> : <NoEmergency />}
      {others.length > 0 && <SectionTitle inset title={t('emergency.others')} />}
      {others.map((other) => (
        <Row
          key={other.id}
          icon={SirenIcon}
          iconColor="danger"
          title={t('emergency.needsHelp', { name: other.displayName })}
          onPress={() => router.setParams({ id: other.id })}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { height: 280, marginVertical: spacing.sm } });
