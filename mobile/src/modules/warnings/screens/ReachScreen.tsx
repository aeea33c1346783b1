import { objectRecords } from '@muster/domain/objects/mapObject';
import { isStale } from '@muster/domain/positions/position';
import type { PersonInRange, ReachStatus } from '@muster/domain/warnings/reach';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { List } from '@/components/layouts/List';
import { Screen } from '@/components/layouts/Screen';
import { Banner } from '@/components/ui/Banner';
import { CloudSlashIcon, RadioIcon, UsersIcon } from '@/components/ui/icons';
import { InitialsTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { showOnMap } from '@/modules/map/showOnMap';
import { isRefusal } from '@/services/failure';
import { formatDistance } from '@/utils/formatDistance';
import { formatAge, formatClock } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { useReach } from '../hooks/useReach';
import { REACH_LOOKS } from '../reachLooks';

const CALL_ORDER: Record<ReachStatus, number> = { not_reached: 0, delivered: 1, acknowledged: 2 };

function inCallOrder(a: PersonInRange, b: PersonInRange): number {
  return CALL_ORDER[a.status] - CALL_ORDER[b.status] || a.distanceM - b.distanceM;
}

function PersonRow({ person, now }: { person: PersonInRange; now: number }): ReactElement {
  const services = useServices();
  const departmentName = useDepartmentName();
  const { id, displayName, departmentId, status, isInZone, recordedAt } = person;
  const distance = formatDistance(person.distanceM, useUnits());
  const age = isStale(recordedAt, now) && formatAge(recordedAt, now);
  return (
    <Row
      leading={<InitialsTile name={displayName} />}
      title={displayName}
      detail={joinParts(departmentName(departmentId), distance, age)}
      trailing={<Pill {...REACH_LOOKS[status]} label={t(`warnings.reach.statuses.${status}`)} />}
      onPress={() => showOnMap(services, { place: person, selection: { kind: 'position', id } })}
    >
      {isInZone && (
        <Text variant="caption" color="danger">
          {t('warnings.reach.inZone')}
        </Text>
      )}
    </Row>
  );
}

export function ReachScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const hazard = useRecord(objectRecords, id);
  const { data = [], error, isPending, dataUpdatedAt, refetch } = useReach(id);
  const people = isRefusal(error) ? [] : [...data].sort(inCallOrder);
  const count = people.filter(({ status }) => status === 'not_reached').length;

  const header = (
    <Group inset>
      {hazard && <Text variant="heading">{hazard.title}</Text>}
      <Text variant="detail" color="muted">
        {t('warnings.reach.explanation')}
      </Text>
      {error && people.length > 0 && (
        <Banner
          tone="pending"
          icon={CloudSlashIcon}
          message={t('warnings.reach.asOf', { time: formatClock(dataUpdatedAt) })}
        />
      )}
      {count > 0 && (
        <Banner tone="danger" icon={RadioIcon} message={t('warnings.reach.call', { count })} />
      )}
    </Group>
  );

  return (
    <Screen title={t('warnings.reach.title')} body="fixed">
      <List
        items={people}
        header={header}
        isLoading={isPending}
        error={error}
        refresh={refetch}
        empty={{ icon: UsersIcon, title: t('warnings.reach.near', { count: 0 }) }}
        renderItem={(person) => <PersonRow person={person} now={now} />}
      />
    </Screen>
  );
}
