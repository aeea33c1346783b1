import type { List } from '@muster/domain/input/list';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { isPastThreshold, type Reading, type Sensor } from '@muster/domain/sensors/sensor';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { CheckCircleIcon, CloudSlashIcon, WarningIcon } from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import { Loading } from '@/components/ui/Placeholders';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { radius, spacing, themed } from '@/styles/theme';
import { formatAge } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { readingLabel } from '../readingLabel';
import { ReadingChart } from './ReadingChart';

interface Props {
  object: MapObject;
  sensor: Sensor;
}

function History({ object, sensor }: Props): ReactElement {
  const { api } = useServices();
  const isOffline = useIsOffline();
  const path = `/objects/${object.id}/readings`;
  const { data, error, refetch } = useQuery({
    // Each new reading updates the object, and so the chart.
    queryKey: [path, object.updatedAt],
    queryFn: async ({ signal }) => (await api.get<List<Reading>>(path, { signal })).data.items,
    placeholderData: keepPreviousData,
    enabled: !isOffline,
    gcTime: 0,
  });

  if (data?.length) return <ReadingChart sensor={sensor} readings={data} />;
  if (data || isOffline) {
    return (
      <Text variant="detail" color="muted">
        {t(data ? 'sensors.noReadings' : 'sensors.chartOffline')}
      </Text>
    );
  }
  if (!error) return <Loading />;
  const retry = { label: t('common.tryAgain'), onPress: refetch };
  return (
    <Banner tone="muted" icon={CloudSlashIcon} message={t('sensors.chartFailed')} action={retry} />
  );
}

function ThresholdPill({ sensor }: Pick<Props, 'sensor'>): ReactElement | null {
  if (sensor.threshold === undefined) return null;
  if (isPastThreshold(sensor)) {
    return <Pill tone="danger" icon={WarningIcon} label={t(`sensors.${sensor.alertWhen}`)} />;
  }
  return <Pill tone="action" icon={CheckCircleIcon} label={t('sensors.normal')} />;
}

export function SensorPanel({ object, sensor }: Props): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const age = sensor.readAt && t('sensors.read', { age: formatAge(sensor.readAt, now) });
  const detail = joinParts(sensor.metric, age);

  return (
    <View style={styles.panel}>
      <View>
        <View style={styles.heading}>
          <Text variant="display">{readingLabel(sensor)}</Text>
          <ThresholdPill sensor={sensor} />
        </View>
        {detail !== '' && (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <History key={object.id} object={object} sensor={sensor} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
