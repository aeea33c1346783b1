import { isStale, type LivePosition } from '@muster/domain/positions/position';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { ActionTiles } from '@/components/ui/ActionTiles';
import { Banner } from '@/components/ui/Banner';
import { ClockIcon, UserIcon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useWayTo } from '@/hooks/useMyFix';
import { useNow } from '@/hooks/useNow';
import { useStored } from '@/hooks/useStored';
import { TypeTile } from '@/modules/map/components/TypeIcon';
import { pointAt } from '@/modules/map/drawing/geoJson';
import { RouteToPlaceTile } from '@/modules/route/components/RouteTile';
import { SheetVideo } from '@/modules/video/components/SheetVideo';
import { spacing } from '@/styles/theme';
import { joinParts } from '@/utils/joinParts';
import { useLookOf } from '../hooks/useLookOf';
import { positionsStore } from '../store';
import { FixFacts } from './FixFacts';

function Details({ position }: { position: LivePosition }): ReactElement {
  const { label, subjectKind, departmentId, recordedAt } = position;
  const { icon, color } = useLookOf()(position);
  const nameOf = useDepartmentName();
  const way = useWayTo(pointAt(position));
  const now = useNow();

  return (
    <>
      <View style={styles.header}>
        {subjectKind === 'person' ? (
          <IconTile icon={UserIcon} />
        ) : (
          <TypeTile type={{ iconKey: icon, color }} />
        )}
        <View style={styles.names}>
          <Text variant="heading" role="heading">
            {label}
          </Text>
          <Text variant="detail" color="muted">
            {joinParts(t(`positions.kinds.${subjectKind}`), nameOf(departmentId), way)}
          </Text>
        </View>
      </View>
      {isStale(recordedAt, now) && (
        <Banner tone="pending" icon={ClockIcon} message={t('positions.stale')} />
      )}
      <SheetVideo id={position.id} />
      <ActionTiles>
        <RouteToPlaceTile place={position} title={label} />
      </ActionTiles>
      <FixFacts fix={position} />
    </>
  );
}

export function PositionSheet({ id }: { id: string }): ReactElement {
  const position = useStored(positionsStore, ({ positions }) =>
    [...positions.values()].find((each) => each.id === id),
  );
  return (
    <Group inset gap="md">
      {position ? (
        <Details position={position} />
      ) : (
        <Text color="muted">{t('positions.gone')}</Text>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
