import {
  canEndEmergency,
  emergencyRecords,
  type Emergency,
} from '@muster/domain/emergencies/emergency';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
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
import { DrawnObjects } from '@/modules/map/components/DrawnObjects';
import { MapPicture } from '@/modules/map/components/MapPicture';
import { MyPosition } from '@/modules/map/components/MyPosition';
import { pointAt } from '@/modules/map/drawing/geoJson';
import { useHazards } from '@/modules/map/hooks/useHazards';
import { showOnMap } from '@/modules/map/showOnMap';
import { FixFacts } from '@/modules/positions/components/FixFacts';
import { RouteToPlaceTile } from '@/modules/route/components/RouteTile';
import { connectionStore } from '@/store/connection';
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
  const hazards = useHazards();
  const { fix, displayName } = emergency;
  return (
    <Group inset gap="md">
      {fix && (
        <MapPicture fit={pointAt(fix)} height={260}>
          <DrawnObjects id="hazards" objects={hazards} />
          <MyPosition />
          <EmergenciesLayer />
        </MapPicture>
      )}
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
