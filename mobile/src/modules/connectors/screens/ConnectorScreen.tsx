import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { t } from '@/configs/translations';
import { AdminPage } from '@/modules/admin/components/AdminPage';
import { AwaitedRecord } from '@/modules/admin/components/AwaitedRecord';
import { ConnectorActions } from '../components/ConnectorActions';
import { ConnectorFacts } from '../components/ConnectorFacts';
import { ConnectorRow } from '../components/ConnectorRow';
import { useLiveConnectors } from '../hooks/useConnectors';

export function ConnectorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const connector = useLiveConnectors().find((each) => each.id === id);
  if (!connector) return <AwaitedRecord title={t('connectors.one')} />;

  return (
    <AdminPage title={t('connectors.one')} body="rows">
      <ConnectorRow connector={connector} />
      <Group inset gap="md">
        <ConnectorActions connector={connector} />
        <ConnectorFacts connector={connector} />
      </Group>
    </AdminPage>
  );
}
