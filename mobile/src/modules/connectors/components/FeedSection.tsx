import { connectorRecords, type ConnectorSummary } from '@muster/domain/connectors/connector';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { sensorOf } from '@muster/domain/sensors/sensor';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ClockIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { SensorPanel } from '@/modules/sensors/components/SensorPanel';
import { formatAge } from '@/utils/formatTime';

function StaleBanner({ feed, since }: { feed: ConnectorSummary; since: string }): ReactElement {
  const words = { name: feed.name, age: formatAge(since, useNow()) };
  const message = t(feed.status === 'paused' ? 'connectors.pausedData' : 'connectors.stale', words);
  return <Banner tone="pending" icon={ClockIcon} message={message} />;
}

/** What an object's feed adds to its sheet: the age of stale data, and a sensor's readings. */
export function FeedSection({ object }: { object: MapObject }): ReactElement {
  const feed = useRecord(connectorRecords, object.connectorId);
  const sensor = sensorOf(object);
  return (
    <>
      {feed?.isStale && <StaleBanner feed={feed} since={feed.lastSyncAt ?? object.updatedAt} />}
      {sensor && <SensorPanel object={object} sensor={sensor} />}
    </>
  );
}
