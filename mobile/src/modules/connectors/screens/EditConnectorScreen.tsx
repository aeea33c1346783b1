import { connectorRecords } from '@muster/domain/connectors/connector';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { t } from '@/configs/translations';
import { useRecord } from '@/hooks/useRecords';
import { AwaitedRecord } from '@/modules/admin/components/AwaitedRecord';
import { ConnectorForm } from '../components/ConnectorForm';

export function EditConnectorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const saved = useRecord(connectorRecords, id)?.details;
  return saved ? <ConnectorForm saved={saved} /> : <AwaitedRecord title={t('connectors.edit')} />;
}
