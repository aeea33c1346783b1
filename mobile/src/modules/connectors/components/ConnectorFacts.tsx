import type { Connector } from '@muster/domain/connectors/connector';
import { isMovingKind } from '@muster/domain/connectors/kinds';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import type { Threshold } from '@muster/domain/sensors/sensor';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FactRow } from '@/components/ui/FactRow';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useRecord } from '@/hooks/useRecords';
import { formatNumber } from '@/utils/formatNumber';
import { formatMoment } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { formatPeriod } from '../formatPeriod';

function describeThreshold({ metric, value, alertWhen }: Threshold): string {
  return joinParts(metric, t(`sensors.summary.${alertWhen}`, { value: formatNumber(value) }));
}

export function ConnectorFacts({ connector }: { connector: Connector }): ReactElement {
  const { kind, format, lastSyncAt, refusedCount, threshold, visibility, sharedWith } = connector;
  const type = useRecord(objectTypeRecords, connector.typeId);
  const nameOf = useDepartmentName();
  const departments = [connector.departmentId, ...sharedWith].map(nameOf).join(', ');
  const everyone = t(isMovingKind(kind) ? 'sharing.allStaff' : 'sharing.public');

  return (
    <View>
      {!!lastSyncAt && (
        <FactRow label={t('connectors.facts.lastSync')} value={formatMoment(lastSyncAt)} />
      )}
      {refusedCount > 0 && (
        <FactRow label={t('connectors.facts.refused')} value={formatNumber(refusedCount)} />
      )}
      <FactRow label={t('connectors.pollEvery')} value={formatPeriod(connector.pollSec)} />
      <FactRow label={t('connectors.steps.kind')} value={t(`connectors.kinds.${kind}.label`)} />
      <FactRow label={t('connectors.format')} value={t(`connectors.formats.${format}`)} />
      {type && <FactRow label={t('imports.source.type')} value={type.name} />}
      {threshold && (
        <FactRow label={t('connectors.facts.threshold')} value={describeThreshold(threshold)} />
      )}
      <FactRow
        label={t('sharing.whoCanSee')}
        value={visibility === 'public' ? everyone : departments}
      />
      <FactRow label={t('connectors.steps.address')} value={connector.endpoint} />
    </View>
  );
}
