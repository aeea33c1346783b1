import type { Connector } from '@muster/domain/connectors/connector';
import { isEventKind } from '@muster/domain/connectors/kinds';
import { HOUR_MS } from '@muster/domain/time';
import type { ReactElement } from 'react';
import {
  CheckCircleIcon,
  ClockIcon,
  PauseCircleIcon,
  WarningCircleIcon,
} from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useNow } from '@/hooks/useNow';
import { describeFault } from '@/modules/sources/describeFault';
import { formatAge, formatDuration } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { KIND_ICONS } from '../kindIcons';

const LOOKS = {
  ok: { tone: 'action', icon: CheckCircleIcon },
  starting: { tone: 'info', icon: ClockIcon },
  retrying: { tone: 'pending', icon: ClockIcon },
  error: { tone: 'danger', icon: WarningCircleIcon },
  paused: { tone: 'muted', icon: PauseCircleIcon },
} as const;

/** The status stays `ok` until the third failure, which would read oddly beside an error. */
function healthOf({ status, failures, lastSyncAt }: Connector): keyof typeof LOOKS {
  if (status !== 'ok') return status;
  if (failures > 0) return 'retrying';
  return lastSyncAt ? 'ok' : 'starting';
}

/** A feed may list many records and show none, since they are over. */
function describeCount({ recordCount, kind, format, keepHours }: Connector): string {
  if (recordCount === 0 && isEventKind(kind)) {
    return t('connectors.nothingRecent', { period: formatDuration(keepHours * HOUR_MS) });
  }
  if (recordCount === 0 && format === 'cap') return t('connectors.noneInForce');
  return t('connectors.recordCount', { count: recordCount });
}

export function ConnectorRow({
  connector,
  onPress,
}: {
  connector: Connector;
  onPress?: () => void;
}): ReactElement {
  const { name, kind, lastSyncAt, lastError } = connector;
  const now = useNow();
  const health = healthOf(connector);
  const synced =
    lastSyncAt &&
    joinParts(
      describeCount(connector),
      t('connectors.synced', { age: formatAge(lastSyncAt, now) }),
    );

  return (
    <Row
      icon={KIND_ICONS[kind]}
      title={name}
      detail={synced ?? t('connectors.neverSynced')}
      trailing={<Pill {...LOOKS[health]} label={t(`connectors.status.${health}`)} />}
      onPress={onPress}
    >
      {lastError && (
        <Text variant="detail" color={LOOKS[health].tone}>
          {describeFault(lastError)}
        </Text>
      )}
    </Row>
  );
}
