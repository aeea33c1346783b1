import { canDispatch } from '@muster/domain/accounts/roles';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { isLiveHazard } from '@muster/domain/warnings/hazard';
import { reachStatusSchema, type PersonInRange } from '@muster/domain/warnings/reach';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CaretRightIcon } from '@/components/ui/icons';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useRecord } from '@/hooks/useRecords';
import { useServerNow } from '@/hooks/useServerNow';
import { radius, spacing, themed, TOUCH_SIZE, useColors } from '@/styles/theme';
import { formatClock } from '@/utils/formatTime';
import { useReach } from '../hooks/useReach';
import { REACH_LOOKS } from '../reachLooks';

// The theme's amber is made for text, and as a bar it is too near the red beside it.
const BAR_AMBER = '#E0A100';

function Tally({ people }: { people: PersonInRange[] }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const groups = reachStatusSchema.options.map((status) => ({
    status,
    tone: REACH_LOOKS[status].tone,
    count: people.filter((person) => person.status === status).length,
  }));
  return (
    <>
      <View style={styles.bar}>
        {groups
          .filter(({ count }) => count > 0)
          .map(({ status, tone, count }) => (
            <View
              key={status}
              style={{
                flex: count,
                backgroundColor: tone === 'pending' ? BAR_AMBER : colors[tone],
              }}
            />
          ))}
      </View>
      <View style={styles.counts}>
        {groups.map(({ status, tone, count }) => (
          <View key={status} style={styles.count}>
            <Text variant="title" color={count > 0 ? tone : 'muted'}>
              {count}
            </Text>
            <Text variant="detail" color="muted">
              {t(`warnings.reach.statuses.${status}`)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

function ReachCard({ hazardId }: { hazardId: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { data: people, isError, dataUpdatedAt } = useReach(hazardId);
  const unknown = isError ? t('warnings.reach.unavailable') : t('warnings.reach.loading');

  return (
    <Tappable onPress={() => router.push(`/reach/${hazardId}`)} style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="rowTitle" style={styles.title}>
          {people ? t('warnings.reach.near', { count: people.length }) : unknown}
        </Text>
        <CaretRightIcon size={18} color={colors.muted} />
      </View>
      {!!people?.length && <Tally people={people} />}
      {people && (
        <Text variant="detail" color={isError ? 'pending' : 'muted'}>
          {isError
            ? t('warnings.reach.asOf', { time: formatClock(dataUpdatedAt) })
            : t('warnings.reach.sharersOnly')}
        </Text>
      )}
    </Tappable>
  );
}

/** Whom a hazard's warning has reached. It shows only to dispatchers, and only for a live hazard. */
export function HazardReach({ objectId }: { objectId: string }): ReactElement | null {
  const me = useMe();
  const now = useServerNow();
  const object = useRecord(objectRecords, objectId);
  const applies = object && isLiveHazard(object, now) && canDispatch(me);
  return applies ? <ReachCard hazardId={objectId} /> : null;
}

const useStyles = themed((colors) => ({
  card: {
    minHeight: TOUCH_SIZE,
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  bar: { height: 8, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.round },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  count: { flexGrow: 1 },
}));
